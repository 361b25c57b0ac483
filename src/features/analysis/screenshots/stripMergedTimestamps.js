import { createLine } from './readLines';

const getLastLine = (message) => message.lines[message.lines.length - 1];

/** Returns the time at the end of `message` if it could be a timestamp, not text like "see you at 5:30". */
function findCandidate(message) {
  const { trailingTime } = getLastLine(message);
  if (!trailingTime || message.hasTimestamp) return null;
  if (trailingTime.precedingText === '') return null;
  return trailingTime.hasTicks || !trailingTime.followsPreposition ? trailingTime : null;
}

/**
 * Removes the in-bubble timestamp that OCR merged into the last line of a message. A time without
 * ticks is removed only if the screenshot shows that this app puts timestamps in its bubbles.
 */
export function stripMergedTimestamps(messages) {
  const timestampCount = messages.filter((message) => message.hasTimestamp || findCandidate(message)).length;
  const hasBubbleTimestamps = timestampCount >= Math.max(2, messages.length / 3);
  return messages.map((message) => {
    const candidate = findCandidate(message);
    if (!candidate || !(candidate.hasTicks || hasBubbleTimestamps)) return message;
    const lastLine = { ...getLastLine(message), ...createLine(candidate.precedingText) };
    return { ...message, lines: [...message.lines.slice(0, -1), lastLine] };
  });
}
