const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Counts Unicode code points, as the server's limits do. */
export function countCharacters(text) {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

export function isBlank(text) {
  return !/\S/.test(text);
}

export function isWithinLimit(text, maxLength) {
  return countCharacters(text) <= maxLength;
}

/** Returns `text` on one line, shortened to `maxLength` code points with an ellipsis. */
export function createPreview(text, maxLength = 80) {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  if (characters.length <= maxLength) return characters.join('');
  return `${characters.slice(0, maxLength - 1).join('')}…`;
}

/** Lower-cases `text` and removes accents and apostrophe styles, for comparison with a search query. */
export function normalizeForSearch(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[’‘`´]/g, "'")
    .replace(/ł/g, 'l')
    .replace(/ß/g, 'ss')
    .replace(/\s+/g, ' ');
}
