import { getRelativeSize, isAligned, isSameRow } from './geometry';
import { SHORT_REPLIES } from './vocabulary';

const MIN_SIZE = 0.72;
const MAX_SIZE = 1.35;
const EDGE_RATIO = 0.22;
// Letters, digits, "?", "!", an ellipsis, an emoticon or an emoji.
const MEANINGFUL_PATTERN = /[\wÀ-ž?!…\u2600-\u27bf\ud83c-\ud83e]|\.\.|[:;][()]/;

function isInMessageColumn(line, textLines, layout) {
  const right = line.timestamp?.right ?? line.right;
  if (right > (1 - EDGE_RATIO) * layout.width) return true;
  if (textLines.some((textLine) => isAligned(textLine.left, line.left, layout))) return true;
  // With no longer message on the left, the position of that column is unknown.
  const edge = EDGE_RATIO * layout.width;
  return line.left < edge && !textLines.some((textLine) => textLine.left < edge);
}

/**
 * Removes the stray characters that OCR reads in icons, avatars, reactions and photos. Short text
 * stays if it is a common reply, or has the size and position of a message.
 */
export function removeFragments(lines, layout) {
  const textLines = lines.filter((line) => line.hasWord);
  return lines.filter((line, index) => {
    if (line.hasWord || line.isMetadata || line.trailingTime) return true;
    const isBesideText = [lines[index - 1], lines[index + 1]].some(
      (other) => other?.hasWord && isSameRow(line, other),
    );
    if (isBesideText) return false;
    const size = getRelativeSize(line, layout);
    if (SHORT_REPLIES.has(line.normalizedText) && size > MIN_SIZE) return true;
    return (
      size > MIN_SIZE &&
      size < MAX_SIZE &&
      MEANINGFUL_PATTERN.test(line.text) &&
      isInMessageColumn(line, textLines, layout)
    );
  });
}
