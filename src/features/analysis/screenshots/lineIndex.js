// A line index maps to `[{segment, index}]` from the start of a line, from its end, and from the whole
// line with the next one. One OCR error leaves the start or the end intact, so overlaps are found without
// comparing all pairs of lines.

const AFFIX_LENGTHS = [12, 8];
const MIN_AFFIX_LENGTH = 4;
// An affix that many lines share identifies none of them, and comparing them all would take quadratic time.
const MAX_AFFIX_ENTRY_COUNT = 16;

/** Returns the longest affix length for which the start and end of a key of `keyLength` do not overlap. */
const getAffixLength = (keyLength) =>
  AFFIX_LENGTHS.find((length) => 2 * length <= keyLength) ?? MIN_AFFIX_LENGTH;
const getAffixes = (key, length) => [`${key.slice(0, length)}…`, `…${key.slice(-length)}`];
const getPairKey = (lines, index) => `${lines[index].key}\n${lines[index + 1]?.key ?? ''}`;

export const createLineIndex = () => ({ entriesByKey: new Map(), entryByLine: new Map() });

/**
 * Adds the lines of `segment` from `startIndex` on. A line that is already indexed only gets its new
 * position, because every merge moves all lines of the lower segment.
 */
export function indexLines({ entriesByKey, entryByLine }, segment, startIndex) {
  for (let index = startIndex; index < segment.lines.length; index += 1) {
    const line = segment.lines[index];
    const existingEntry = entryByLine.get(line);
    if (existingEntry) {
      existingEntry.segment = segment;
      existingEntry.index = index;
      continue;
    }
    const { key } = line;
    const entry = { segment, index };
    entryByLine.set(line, entry);
    [getPairKey(segment.lines, index), ...getAffixes(key, getAffixLength(key.length))].forEach((indexKey) => {
      const entries = entriesByKey.get(indexKey);
      if (entries) entries.push(entry);
      else entriesByKey.set(indexKey, [entry]);
    });
  }
}

/** Returns the `{segment, index}` of lines that, when added, resembled `lines[index]`. */
export function findSimilarLines({ entriesByKey }, lines, index) {
  const getEntries = (indexKey) => entriesByKey.get(indexKey) ?? [];
  const { key } = lines[index];
  // The other reading may have a character more or less, and so another affix length.
  const affixLengths = new Set([getAffixLength(key.length - 1), getAffixLength(key.length + 1)]);
  const affixEntries = [...affixLengths]
    .flatMap((length) => getAffixes(key, length))
    .map(getEntries)
    .filter((entries) => entries.length <= MAX_AFFIX_ENTRY_COUNT);
  return new Set(getEntries(getPairKey(lines, index)).concat(...affixEntries));
}
