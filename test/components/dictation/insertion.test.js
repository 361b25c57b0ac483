import { applyTranscript, createInsertion } from '../../../src/components/dictation/insertion';

/** Runs `steps` on `markedText`, whose `|` marks are the selection. A step is a transcript or `{edit}`. */
function dictate(markedText, steps, maxLength = 1000) {
  const start = markedText.indexOf('|');
  const end = Math.max(start, markedText.lastIndexOf('|') - 1);
  let text = markedText.replaceAll('|', '');
  let result = { insertion: createInsertion(text, start === -1 ? null : { start, end }) };
  for (const step of steps) {
    if (typeof step === 'string')
      result = applyTranscript(result.insertion, { currentText: text, transcript: step, maxLength });
    text = step.edit ?? result.insertion.text;
  }
  return { text, isLimitReached: result.isLimitReached };
}

test.each([
  ['', 'now'],
  ['Call', 'Call now'],
  ['Call |', 'Call now'],
  ['Call\n|', 'Call\nnow'],
  ['|please', 'now please'],
  ['Call| me', 'Call now me'],
  ['Call|, please', 'Call now, please'],
  ['Call (|)', 'Call (now)'],
  ['¿|?', '¿now?'],
  ['Call |later| please', 'Call now please'],
])('inserts "now" into %j as %j', (markedText, expectedText) => {
  expect(dictate(markedText, ['now']).text).toBe(expectedText);
});

test('a backward selection is replaced like a forward one', () => {
  expect(createInsertion('one two three', { start: 7, end: 4 })).toMatchObject({
    prefix: 'one ',
    suffix: ' three',
  });
});

test('a revised transcript replaces the previous one', () => {
  expect(dictate('Hi.', ['I red', 'I read it']).text).toBe('Hi. I read it');
});

test('an empty transcript keeps the selected text', () => {
  expect(dictate('Call |later|', [' ']).text).toBe('Call later');
});

test.each([
  ['after the dictated words', '', 'I am!', 'I am! here'],
  ['before the dictated words', 'Hi', 'Oh hi I am', 'Oh hi I am here'],
  ['inside the dictated words', '', 'I really am', 'I really am here'],
  ['at a cursor within the text', 'Hi| Bye', 'Hi I am, Bye', 'Hi I am, here Bye'],
  ['after the cursor', 'Hi| Bye', 'Hi I am Bye now', 'Hi I am here Bye now'],
  ['that clears the field', 'Hi| Bye', '', 'here'],
])('keeps an edit %s', (_name, markedText, edit, expectedText) => {
  expect(dictate(markedText, ['I am', { edit }, 'I am here']).text).toBe(expectedText);
});

test('a revision that merges words before an edit drops no later word', () => {
  const steps = ['twenty five times', { edit: 'twenty five times!' }, '25 times I asked'];
  expect(dictate('', steps).text).toBe('twenty five times! I asked');
});

test('the limit counts code points and keeps whole words', () => {
  expect(dictate('😀😀', ['one two three'], 10)).toEqual({ text: '😀😀 one two', isLimitReached: true });
});

test('a transcript that fits exactly does not reach the limit', () => {
  expect(dictate('😀😀', ['one two'], 10).isLimitReached).toBe(false);
});

test('the selected text stays when no word fits', () => {
  expect(dictate('ab |cd|', ['lengthy'], 6)).toEqual({ text: 'ab cd', isLimitReached: true });
});
