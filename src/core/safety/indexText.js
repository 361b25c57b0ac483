import { INTENSIFIERS, VARIANTS_BY_SPELLING } from './phrases/spellings';

export const SENTENCE_END = '.';
export const MIN_STEM_LENGTH = 3;

const APOSTROPHES = /[‘’‛ʼ`´′＇]/g;
const DIACRITICS_AND_INVISIBLES = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const LETTER_REPLACEMENTS = { ł: 'l', ß: 'ss', œ: 'oe', æ: 'ae' };
const ELISIONS = /\b([cdjlmnst]|qu|un|(?:a|da|de|ne|su)ll)'/g;
// An English contraction with a space for its apostrophe ("don t"), and "good bye".
const SPLIT_WORDS = /\b(?:(don|can|won|didn|doesn|isn|wasn|wouldn|couldn|shouldn) (t)|(good) (byes?))\b/g;
// A word, an ellipsis, or one character that is not a space, hyphen, asterisk, underscore or quotation mark.
const TOKENS = /[a-z0-9]+|\.{2,}|[^ \t\r\-‐*_"“”„«»]/g;

const WORDS_BY_VARIANT = new Map([
  ...INTENSIFIERS.map((intensifier) => [intensifier, []]),
  ...Object.entries(VARIANTS_BY_SPELLING).flatMap(([spelling, variants]) =>
    variants.split(' ').map((variant) => [variant, spelling.split(' ')]),
  ),
]);

function normalizeText(text) {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS_AND_INVISIBLES, '')
    .replace(/[łßœæ]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(ELISIONS, '$1 ')
    .replace(/'/g, '')
    .replace(SPLIT_WORDS, '$1$2$3$4')
    .replace(/([aeiouy])\1{2,}/g, '$1')
    .replace(/([a-z])\1{2,}/g, '$1$1');
}

export function appendToMap(map, key, value) {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/**
 * Splits `text` into normalized words and indexes them, so that a pattern visits only the words it names.
 * `words` holds SENTENCE_END between sentences. `clauseBreaks` and `lineBreaks` hold the index of the word
 * after each break.
 */
export function indexText(text) {
  const words = [];
  const clauseBreaks = new Set();
  const lineBreaks = new Set();
  const indexesByWord = new Map();
  const indexesByPrefix = new Map();

  function addWord(word) {
    appendToMap(indexesByWord, word, words.length);
    appendToMap(indexesByPrefix, word.slice(0, MIN_STEM_LENGTH), words.length);
    words.push(word);
  }

  for (const token of normalizeText(text).match(TOKENS) ?? []) {
    if (/^[a-z0-9]/.test(token)) {
      if (WORDS_BY_VARIANT.has(token)) WORDS_BY_VARIANT.get(token).forEach(addWord);
      else addWord(token);
      continue;
    }
    clauseBreaks.add(words.length);
    if (token === '\n') lineBreaks.add(words.length);
    if (token === '.' || token === '!' || token === '?') words.push(SENTENCE_END);
  }
  clauseBreaks.add(words.length);

  return { words, clauseBreaks, lineBreaks, indexesByWord, indexesByPrefix };
}
