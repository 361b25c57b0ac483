import { parseTranscript, toSingleLine } from '../../core/ai/transcript';
import { isBlank } from '../../core/utilities/text';

const OPPOSITE_DIRECTIONS = { outgoing: 'incoming', incoming: 'outgoing', unknown: 'unknown' };

/** Turns `[{direction, text}]` into editable messages, each on one line and with an `id`. */
export function createMessages(parsedMessages) {
  return parsedMessages
    .filter(({ text }) => !isBlank(text))
    .map(({ direction, text }, index) => ({ id: String(index), direction, text: toSingleLine(text) }));
}

/** Takes the result of `findPastedChat`. `ownAuthor` is null when the user wrote none of the messages. */
export function createMessagesFromPastedChat({ precedingText, messages }, ownAuthor) {
  return createMessages([
    ...parseTranscript(precedingText),
    ...messages.map(({ author, text }) => ({
      direction: author === ownAuthor ? 'outgoing' : 'incoming',
      text,
    })),
  ]);
}

export function updateMessage(messages, id, { direction, text }) {
  return messages.map((message) =>
    message.id === id ? { id, direction, text: toSingleLine(text) } : message,
  );
}

export function removeMessage(messages, id) {
  return messages.filter((message) => message.id !== id);
}

export function insertMessage(messages, previousId, { direction, text }) {
  const id = String(messages.reduce((maximum, message) => Math.max(maximum, Number(message.id)), -1) + 1);
  const index = messages.findIndex((message) => message.id === previousId) + 1;
  return [...messages.slice(0, index), { id, direction, text: toSingleLine(text) }, ...messages.slice(index)];
}

export function swapSides(messages) {
  return messages.map((message) => ({ ...message, direction: OPPOSITE_DIRECTIONS[message.direction] }));
}

export function assignUnknownMessages(messages, direction) {
  return messages.map((message) => (message.direction === 'unknown' ? { ...message, direction } : message));
}
