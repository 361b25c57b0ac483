import { normalizeText } from './normalizeText';
import { METADATA_WORDS, TIME_PREPOSITIONS } from './vocabulary';

// In small text, OCR often misreads the colon and the M of "PM", and reads ticks as letters or symbols.
const TIME = String.raw`(?:[01]?\d|2[0-3])(?:[:.][0-5]\d(?: ?[ap]\.? ?[muv]\.?)?|[-,]?[0-5]\d ?[ap]\.? ?[muv]\.?)`;
const TICKS = String.raw`(?: ?[✓✔√/\\@&»«©®~|vwyji]){1,4}`;
const TRAILING_TIME_PATTERN = new RegExp(String.raw`(?:^|[\s?!)…]|\D[.,])(${TIME}(${TICKS})?)$`, 'i');
const MAX_TRAILING_TIME_LENGTH = 24;
const NUMERIC_METADATA_PATTERN = /\d[:./-]\d\d|^\d{1,2} ?[mh]\b|\d ?min|\d ?[ap]m/i;
// OCR reads a padlock or a clock before a relative time as one letter, as in "a 6 min".
const ICON_AND_MINUTES_PATTERN = /^[a-z] \d{1,2} ?min\b/i;
const NUMBER_PATTERN = /^\d|^[ap]m|^[a-z]{1,2}\d+min/;

/**
 * Finds a time of day at the end of `text`. Returns null, or `{precedingText, hasTicks, followsPreposition}`.
 */
export function findTrailingTime(text) {
  const match = TRAILING_TIME_PATTERN.exec(text.slice(-MAX_TRAILING_TIME_LENGTH));
  if (!match) return null;
  const precedingText = text.slice(0, -match[1].length).trim();
  const precedingWord = normalizeText(precedingText.slice(precedingText.lastIndexOf(' ') + 1));
  return {
    precedingText,
    hasTicks: match[2] !== undefined,
    followsPreposition: TIME_PREPOSITIONS.has(precedingWord) && !/[.?!]$/.test(precedingText),
  };
}

/**
 * Tells whether `words` (of `text`) could be a timestamp, a date or a receipt, such as "Read 9:41".
 * "Today" and "5:30" can also be messages, so the caller checks size and position too.
 */
export function isMetadataText(text, words) {
  const isMetadataWord = (word) => METADATA_WORDS.has(word) || NUMBER_PATTERN.test(word);
  // Prepositions and misread icons may follow, but "at 5:30" and "ok 9:41" are messages.
  const isFiller = (word) => word.length <= 2 || TIME_PREPOSITIONS.has(word);
  return (
    (isMetadataWord(words[0]) || ICON_AND_MINUTES_PATTERN.test(text)) &&
    words.every((word) => isMetadataWord(word) || isFiller(word)) &&
    (words.some((word) => METADATA_WORDS.has(word)) || NUMERIC_METADATA_PATTERN.test(text))
  );
}
