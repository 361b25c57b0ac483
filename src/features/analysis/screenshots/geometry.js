// A layout is `{width, height, fontSize, textHeight}`; the last two describe message text. Distances are
// multiples of `fontSize`, so that they hold for any resolution, text size setting and crop.

// Wrapped lines are closer together than this, and the texts of two bubbles are farther apart.
export const MAX_WRAP_PITCH = 1.7;
// An emoji that OCR did not read indents a line by about 1.3.
export const MAX_EMOJI_INDENT = 1.6;
const CENTER_TOLERANCE_RATIO = 0.02;
const ALIGNMENT_TOLERANCE = 0.5;
const HEIGHT_WEIGHT = 0.89;

/** Returns the vertical distance from `upperLine` to `lowerLine`, in multiples of the font size. */
export const getPitch = (upperLine, lowerLine, layout) =>
  (lowerLine.centerY - upperLine.centerY) / layout.fontSize;

/**
 * Returns the text size of `item` relative to message text. Width is the better measure, as height
 * depends on the letters, but text that is as tall as a message never counts as small.
 */
export const getRelativeSize = (item, layout) =>
  Math.max(item.fontSize / layout.fontSize, (HEIGHT_WEIGHT * item.height) / layout.textHeight);

export const isSameRow = (first, second) =>
  Math.abs(first.centerY - second.centerY) < 0.6 * Math.max(first.height, second.height);

export const isCentered = (item, layout) =>
  Math.abs((item.left + item.right - layout.width) / 2) < CENTER_TOLERANCE_RATIO * layout.width;

export const isAligned = (firstX, secondX, layout) =>
  Math.abs(firstX - secondX) <= ALIGNMENT_TOLERANCE * layout.fontSize;

export const getLongestLine = (lines) =>
  lines.reduce((longest, line) => (line.text.length > longest.text.length ? line : longest));

/** Splits `items` into runs of consecutive items for which `isContinuation(previous, item)` holds. */
export function groupConsecutive(items, isContinuation) {
  const groups = [];
  items.forEach((item, index) => {
    if (index > 0 && isContinuation(items[index - 1], item)) groups[groups.length - 1].push(item);
    else groups.push([item]);
  });
  return groups;
}

/** Groups `lines`, which are sorted from top to bottom, into rows sorted from left to right. */
export const groupRows = (lines) =>
  groupConsecutive(lines, isSameRow).map((row) =>
    row.length > 1 ? row.sort((a, b) => a.left - b.left) : row,
  );
