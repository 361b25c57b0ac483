import { countCharacters, isBlank } from '../utilities/text';

// The server's prompt knows these prefixes, so they are the same in every language.
const PREFIXES = { outgoing: 'Me: ', incoming: 'Them: ', unknown: '' };
const PREFIX_PATTERN = /^\s*(me|them)\s*:\s*/i;

/** A message is one line, so that no line inside it can pass for a message of the other side. */
export const toSingleLine = (text) => text.replace(/\s+/g, ' ').trim();

const formatMessage = ({ direction, text }) => `${PREFIXES[direction]}${text}`;

export function formatTranscript(messages) {
  return messages.map(formatMessage).join('\n');
}

/** Returns `{direction, text}` of one line; without a prefix the direction is `unknown`. */
function parseTranscriptLine(line) {
  const match = PREFIX_PATTERN.exec(line);
  if (!match) return { direction: 'unknown', text: line };
  return {
    direction: match[1].toLowerCase() === 'me' ? 'outgoing' : 'incoming',
    text: line.slice(match[0].length),
  };
}

export function parseTranscript(transcript) {
  return transcript
    .split(/\r\n|\r|\n/)
    .map(parseTranscriptLine)
    .filter((message) => !isBlank(message.text));
}

/**
 * Splits `messages` into consecutive parts whose transcripts fit `maxLength`, filling the latest part
 * first. A message that is too long by itself forms its own part.
 */
export function splitIntoParts(messages, maxLength) {
  const parts = [];
  let endIndex = messages.length;
  let partLength = -1;
  for (let index = messages.length - 1; index >= 0; index -= 1) {
    const lineLength = countCharacters(formatMessage(messages[index])) + 1;
    if (partLength + lineLength > maxLength && index + 1 < endIndex) {
      parts.push(messages.slice(index + 1, endIndex));
      endIndex = index + 1;
      partLength = -1;
    }
    partLength += lineLength;
  }
  if (endIndex > 0) parts.push(messages.slice(0, endIndex));
  return parts.reverse();
}
