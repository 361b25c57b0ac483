const CHARACTERS_PER_EDIT = 8;
const MIN_CLIPPED_KEY_LENGTH = 4;
const MAX_CLIPPED_HEIGHT_RATIO = 0.7;
const MAX_DAMAGE_RATIO = 0.4;
const NUMBER_PATTERN = /\b\d+\b/g;

/** Returns the text of `line` without spaces and with characters that OCR confuses made equal. */
export function createComparisonKey({ text, normalizedText }) {
  const key = normalizedText.replace(/ /g, '').replace(/[i1]/g, 'l').replace(/0/g, 'o');
  return key === '' ? text : key;
}

/** Tells whether the Levenshtein distance between `first` and `second` is at most `maxDistance`. */
function isWithinDistance(first, second, maxDistance) {
  if (Math.abs(first.length - second.length) > maxDistance) return false;
  // Ukkonen's algorithm: for each diagonal, the farthest index of `first` that `distance` edits reach.
  const origin = maxDistance + 1;
  let reach = new Array(2 * origin + 1).fill(-Infinity);
  reach[origin] = -1;
  for (let distance = 0; distance <= maxDistance; distance += 1) {
    const previousReach = reach;
    reach = previousReach.slice();
    for (let diagonal = -distance; diagonal <= distance; diagonal += 1) {
      const slot = origin + diagonal;
      let index = Math.max(previousReach[slot] + 1, previousReach[slot - 1], previousReach[slot + 1] + 1);
      while (index < first.length && first[index] === second[index + diagonal]) index += 1;
      reach[slot] = index;
    }
    if (reach[origin + second.length - first.length] >= first.length) return true;
  }
  return false;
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

/** Tells whether `line` could be `fullLine`, badly misread or clipped at the edge of a screenshot. */
export function isDamagedLine(line, fullLine) {
  if (!line || !fullLine || !isSameSide(line, fullLine)) return false;
  const isCutHorizontally =
    line.height < MAX_CLIPPED_HEIGHT_RATIO * fullLine.height &&
    Math.abs(line.left - fullLine.left) < fullLine.height &&
    Math.abs(line.right - fullLine.right) < 2 * fullLine.height;
  if (isCutHorizontally) return true;
  if (line.key.length < MIN_CLIPPED_KEY_LENGTH || hasDifferentNumbers(line, fullLine)) return false;
  return (
    fullLine.key.startsWith(line.key) ||
    fullLine.key.endsWith(line.key) ||
    isWithinDistance(line.key, fullLine.key, Math.floor(fullLine.key.length * MAX_DAMAGE_RATIO))
  );
}
