/** Lowercases `text`, removes accents, and replaces each run of punctuation and symbols with one space. */
export function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l')
    .replace(/[^a-z0-9ß-öø-\u1fff\u3040-\ud7a3]+/g, ' ')
    .trim();
}
