const THROUGH_LAST_SENTENCE = /^[\s\S]*[.!?…]\s/;
const THROUGH_LAST_WORD = /^[\s\S]*\s/;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function getFirstChunk(text, maximumLength) {
  if (text.length <= maximumLength) return text;
  const prefix = text.slice(0, maximumLength);
  const match = THROUGH_LAST_SENTENCE.exec(prefix) ?? THROUGH_LAST_WORD.exec(prefix);
  return match?.[0] ?? prefix.replace(TRAILING_HIGH_SURROGATE, '');
}

/** Splits `text` into chunks of at most `maximumLength` UTF-16 units, between sentences or words where possible. */
export function splitText(text, maximumLength) {
  const chunks = [];
  let remainder = text.trim();
  while (remainder) {
    const chunk = getFirstChunk(remainder, maximumLength);
    chunks.push(chunk.trimEnd());
    remainder = remainder.slice(chunk.length).trimStart();
  }
  return chunks;
}
