const CHARACTERS_PER_EDIT = 8;
const MIN_CLIPPED_KEY_LENGTH = 4;
const NUMBER_PATTERN = /\b\d+\b/g;

/** Returns the text of `line` without spaces and with characters that OCR confuses made equal. */
export function createComparisonKey({ text, normalizedText }) {
  const key = normalizedText.replace(/ /g, '').replace(/[i1]/g, 'l').replace(/0/g, 'o').replace(/rn/g, 'm');
  return key === '' ? text : key;
}

/** Tells whether the Levenshtein distance between `first` and `second` is at most `maxDistance`. */
function isWithinDistance(first, second, maxDistance) {
  if (Math.abs(first.length - second.length) > maxDistance) return false;
  let previousRow = Array.from({ length: second.length + 1 }, (_, index) => index);
  for (let row = 1; row <= first.length; row += 1) {
    const currentRow = new Array(second.length + 1).fill(Infinity);
    currentRow[0] = row;
    let minDistance = row;
    // Cells farther than `maxDistance` from the diagonal always exceed it.
    const lastColumn = Math.min(second.length, row + maxDistance);
    for (let column = Math.max(1, row - maxDistance); column <= lastColumn; column += 1) {
      const substitution = previousRow[column - 1] + (first[row - 1] === second[column - 1] ? 0 : 1);
      currentRow[column] = Math.min(substitution, previousRow[column] + 1, currentRow[column - 1] + 1);
      minDistance = Math.min(minDistance, currentRow[column]);
    }
    if (minDistance > maxDistance) return false;
    previousRow = currentRow;
  }
  return previousRow[second.length] <= maxDistance;
}

/** A partly visible bubble can get the wrong direction, so the same position also counts. */
const isSameSide = (first, second) =>
  first.direction === second.direction ||
  first.direction === 'unknown' ||
  second.direction === 'unknown' ||
  Math.abs(first.left - second.left) < first.height / 2;

/** "Be there at 5" and "Be there at 6" are different messages, not two readings of one. */
function hasDifferentNumbers(first, second) {
  const [firstNumbers, secondNumbers] = [first, second].map(({ text }) => text.match(NUMBER_PATTERN)?.join());
  return firstNumbers !== undefined && secondNumbers !== undefined && firstNumbers !== secondNumbers;
}

/** Tells whether `first` and `second` are two OCR readings of one line. Either may be undefined. */
export function isSameLine(first, second) {
  if (!first || !second || !isSameSide(first, second)) return false;
  if (first.key === second.key) return true;
  const maxDistance = Math.floor(Math.max(first.key.length, second.key.length) / CHARACTERS_PER_EDIT);
  return (
    maxDistance > 0 &&
    isWithinDistance(first.key, second.key, maxDistance) &&
    !hasDifferentNumbers(first, second)
  );
}

/** Tells whether `edgeLine`, the first or last of a screenshot, could be `fullLine` with part cut off. */
export function isClippedLine(edgeLine, fullLine) {
  if (!edgeLine || !fullLine || !isSameSide(edgeLine, fullLine)) return false;
  const isCutHorizontally =
    edgeLine.height < 0.7 * fullLine.height &&
    Math.abs(edgeLine.left - fullLine.left) < fullLine.height &&
    Math.abs(edgeLine.right - fullLine.right) < 2 * fullLine.height;
  if (isCutHorizontally) return true;
  if (edgeLine.key.length < MIN_CLIPPED_KEY_LENGTH || hasDifferentNumbers(edgeLine, fullLine)) return false;
  return (
    fullLine.key.startsWith(edgeLine.key) ||
    fullLine.key.endsWith(edgeLine.key) ||
    isWithinDistance(edgeLine.key, fullLine.key, Math.floor(fullLine.key.length * 0.4))
  );
}
