import { getRelativeSize, isAligned, isCentered } from './geometry';
import { NOTICE_PATTERN } from './vocabulary';

const MAX_NOTICE_SIZE = 0.88;

/** Removes system notices. A wide bubble can be centered too, so size or wording must confirm it. */
export function removeNotices(messages, layout) {
  const isCenteredText = (message) => message.lines.every((line) => isCentered(line, layout));
  const sideMessages = messages.filter((message) => !isCenteredText(message));
  return messages.filter((message) => {
    if (message.hasTimestamp || !isCenteredText(message)) return true;
    if (getRelativeSize(message, layout) < MAX_NOTICE_SIZE) return false;
    const isInColumn =
      message.lines.length === 1 && sideMessages.some((other) => isAligned(other.left, message.left, layout));
    return isInColumn || !NOTICE_PATTERN.test(message.lines.map((line) => line.normalizedText).join(' '));
  });
}
