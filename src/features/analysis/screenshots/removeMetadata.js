import { getPitch, getRelativeSize, groupRows, isAligned, isCentered } from './geometry';
import { createLine } from './readLines';
import { isNameText } from './senderLabels';
import { SHORT_REPLIES } from './vocabulary';

const MAX_METADATA_SIZE = 0.88;
const MAX_CAPTION_SIZE = 0.74;
const MAX_CAPTION_LENGTH = 24;
const MAX_TIMESTAMP_PITCH = 1.8;
const MAX_WORD_GAP = 2;

/** OCR reads ticks and padlocks as a capital letter, a "v" or a symbol. */
const hasTrailingIcon = (line) => !line.trailingTime && /\d.* [A-Zv@&©]$/.test(line.text);

/** Misread timestamps and captions. No app shows a message this small. Names are needed by a later step. */
const isCaption = (line, layout) =>
  getRelativeSize(line, layout) < MAX_CAPTION_SIZE &&
  line.text.length <= MAX_CAPTION_LENGTH &&
  !SHORT_REPLIES.has(line.words[0]) &&
  !isNameText(line.text);

function isMetadataLine(line, isInline, lineAbove, layout) {
  if (!line.isMetadata) return isCaption(line, layout);
  if (isInline || getRelativeSize(line, layout) < MAX_METADATA_SIZE) return true;
  if (line.trailingTime?.precedingText === '' ? line.trailingTime.hasTicks : hasTrailingIcon(line))
    return true;
  // Directly below a line, aligned text is its continuation, as in "see you on" and "Friday".
  if (lineAbove && getPitch(lineAbove, line, layout) < MAX_TIMESTAMP_PITCH) {
    return /\d/.test(line.text) && !isAligned(lineAbove.left, line.left, layout);
  }
  return isCentered(line, layout);
}

function joinLines(leftLine, rightLine) {
  const { left, top, height } = leftLine;
  return createLine(`${leftLine.text} ${rightLine.text}`, {
    left,
    top,
    height,
    width: rightLine.right - left,
  });
}

/** OCR splits a line at an emoji or a wide space. Avatar initials beside a line are not part of it. */
const isSplitLine = (leftLine, rightLine, layout) =>
  rightLine.left - leftLine.right < MAX_WORD_GAP * layout.fontSize &&
  rightLine.left > leftLine.left &&
  [leftLine, rightLine].every((line) => line.hasWord || SHORT_REPLIES.has(line.normalizedText));

/**
 * Removes timestamps, dates and receipts that are lines of their own, and joins split lines.
 * The line that a timestamp belongs to gets `timestamp: {left, right, isInline}`.
 */
export function removeMetadata(lines, layout) {
  const textLines = [];
  for (const row of groupRows(lines)) {
    const rowStartIndex = textLines.length;
    for (const line of row) {
      const lastIndex = textLines.length - 1;
      const previousLine = textLines[lastIndex];
      const isInline = lastIndex >= rowStartIndex;

      if (isMetadataLine(line, isInline, textLines[rowStartIndex - 1], layout)) {
        const isAttached = previousLine && getPitch(previousLine, line, layout) < MAX_TIMESTAMP_PITCH;
        if (isAttached && /\d/.test(line.text)) {
          textLines[lastIndex] = {
            ...previousLine,
            timestamp: { left: line.left, right: line.right, isInline },
          };
        }
      } else if (isInline && isSplitLine(previousLine, line, layout)) {
        textLines[lastIndex] = joinLines(previousLine, line);
      } else {
        textLines.push(line);
      }
    }
  }
  return textLines;
}
