// A line index is a Map to `[{segment, index}]` from the start of a line, from its end, and from the whole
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

/** Adds the lines of `segment` from `startIndex` on to `lineIndex`. */
export function indexLines(lineIndex, segment, startIndex) {
  for (let index = startIndex; index < segment.lines.length; index += 1) {
    const { key } = segment.lines[index];
    const entry = { segment, index };
    [getPairKey(segment.lines, index), ...getAffixes(key, getAffixLength(key.length))].forEach((indexKey) => {
      const entries = lineIndex.get(indexKey);
      if (entries) entries.push(entry);
      else lineIndex.set(indexKey, [entry]);
    });
  }
}

/** Returns the `{segment, index}` of lines that, when added, resembled `lines[index]`. */
export function findSimilarLines(lineIndex, lines, index) {
  const getEntries = (indexKey) => lineIndex.get(indexKey) ?? [];
  const { key } = lines[index];
  // The other reading may have a character more or less, and so another affix length.
  const affixLengths = new Set([getAffixLength(key.length - 1), getAffixLength(key.length + 1)]);
  const affixEntries = [...affixLengths]
    .flatMap((length) => getAffixes(key, length))
    .map(getEntries)
    .filter((entries) => entries.length <= MAX_AFFIX_ENTRY_COUNT);
  return new Set(getEntries(getPairKey(lines, index)).concat(...affixEntries));
}
