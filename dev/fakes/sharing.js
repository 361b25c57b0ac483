import { createResultQueue } from './createResultQueue';

const doNothing = () => undefined;

export function createFakeClipboard({ writeText = doNothing } = {}) {
  const results = createResultQueue();
  const clipboard = {
    text: null,
    setNextResult: results.add,
    async copyText(text) {
      await results.takeNext(() => writeText(text));
      clipboard.text = text;
    },
  };
  return clipboard;
}

export function createFakeShare() {
  const results = createResultQueue();
  const texts = [];
  return {
    texts,
    setNextResult: results.add,
    async shareText(text) {
      await results.takeNext(doNothing);
      texts.push(text);
    },
  };
}

export function createFakePdf({ printDocument = doNothing } = {}) {
  const results = createResultQueue();
  const documents = [];
  return {
    documents,
    setNextResult: results.add,
    async sharePdf(document) {
      await results.takeNext(() => printDocument(document));
      documents.push(document);
    },
  };
}
