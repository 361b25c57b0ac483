// A layout is `{width, height, fontSize}`. Distances are multiples of `fontSize`, the size of message
// text, so that they hold for any resolution, text size setting and crop.

const CENTER_TOLERANCE_RATIO = 0.02;
const ALIGNMENT_TOLERANCE = 0.5;

/** Returns the vertical distance from `upperLine` to `lowerLine`, in multiples of the font size. */
export const getPitch = (upperLine, lowerLine, layout) =>
  (lowerLine.centerY - upperLine.centerY) / layout.fontSize;

export const getRelativeSize = (item, layout) => item.fontSize / layout.fontSize;

export const isSameRow = (first, second) =>
  Math.abs(first.centerY - second.centerY) < 0.6 * Math.max(first.height, second.height);

export const isCentered = (item, layout) =>
  Math.abs((item.left + item.right - layout.width) / 2) < CENTER_TOLERANCE_RATIO * layout.width;

export const isAligned = (firstX, secondX, layout) =>
  Math.abs(firstX - secondX) <= ALIGNMENT_TOLERANCE * layout.fontSize;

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
