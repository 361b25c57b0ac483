import { countCharacters, isWithinLimit } from '../../core/utilities/text';

const NO_SPACE_AFTER = /[\s([{¿¡“„‘«]$/;
const NO_SPACE_BEFORE = /^[\s.,!?;:…)\]}”»]/;
const PUNCTUATION = /[.,!?;:…¿¡]/g;
// A revision such as "twenty five" to "25" shifts the index of later words.
const WORD_INDEX_OFFSETS = [0, -1, 1, -2, 2];

/**
 * Where a transcript goes in a field. Each transcript repeats and may revise the previous one, so it
 * replaces everything between `prefix` and `suffix`.
 *
 * @typedef {object} Insertion
 * @property {string} prefix
 * @property {string} suffix
 * @property {string} text The field's text after the latest transcript.
 * @property {string[]} words The words of the latest transcript.
 * @property {string[]} committedWords Words that an edit has made part of the surrounding text.
 */

/** Concatenates two texts, with a space where one is missing. */
export function joinText(left, right) {
  const needsSpace = left && right && !NO_SPACE_AFTER.test(left) && !NO_SPACE_BEFORE.test(right);
  return needsSpace ? `${left} ${right}` : left + right;
}

/** Starts an insertion over `selection` (`{start, end}`), or at the end of `text` without one. */
export function createInsertion(text, selection) {
  const { start, end } = selection ?? { start: text.length, end: text.length };
  // Android reports a backward selection with `start` after `end`.
  const prefix = text.slice(0, Math.min(start, end));
  const suffix = text.slice(Math.max(start, end));
  return { prefix, suffix, text, words: [], committedWords: [] };
}

export function hasCapacity({ prefix, suffix }, maxLength) {
  return countCharacters(prefix + suffix) < maxLength;
}

export function getCursorIndex({ text, suffix }) {
  return text.length - suffix.length;
}

function getCommonPrefixLength(left, right) {
  let length = 0;
  while (length < left.length && left[length] === right[length]) length += 1;
  return length;
}

function getCommonSuffixLength(left, right) {
  let length = 0;
  while (length < left.length && left[left.length - 1 - length] === right[right.length - 1 - length]) {
    length += 1;
  }
  return length;
}

/** Keeps all of `editedText`. Later words continue at the same position, after anything typed there. */
function commitEdit(insertion, editedText) {
  const { text, suffix, words } = insertion;
  const cursorIndex = getCursorIndex(insertion);
  const keptSuffixLength = getCommonSuffixLength(suffix, editedText);
  const isSuffixEdited =
    keptSuffixLength < suffix.length && getCommonPrefixLength(text, editedText) >= cursorIndex;
  const index = isSuffixEdited ? cursorIndex : editedText.length - keptSuffixLength;
  return { ...createInsertion(editedText, { start: index, end: index }), words, committedWords: words };
}

const normalizeWord = (word) => word?.toLowerCase().replace(PUNCTUATION, '');

/** Returns the words after the last committed word that survived revision, so that none is dropped. */
function selectNewWords(words, committedWords) {
  for (let index = committedWords.length - 1; index >= 0; index -= 1) {
    const committedWord = normalizeWord(committedWords[index]);
    const offset = WORD_INDEX_OFFSETS.find((shift) => normalizeWord(words[index + shift]) === committedWord);
    if (offset !== undefined) return words.slice(index + offset + 1);
  }
  return words;
}

/**
 * Returns the next `insertion`, whose `text` is `currentText` with the whole words of `transcript` that fit
 * within `maxLength` code points.
 */
export function applyTranscript(previousInsertion, { currentText, transcript, maxLength }) {
  const isEdited = currentText !== previousInsertion.text;
  const insertion = isEdited ? commitEdit(previousInsertion, currentText) : previousInsertion;
  const words = transcript.match(/\S+/g) ?? [];
  const newWords = selectNewWords(words, insertion.committedWords);

  for (let wordCount = newWords.length; wordCount > 0; wordCount -= 1) {
    const head = joinText(insertion.prefix, newWords.slice(0, wordCount).join(' '));
    const text = joinText(head, insertion.suffix);
    if (!isWithinLimit(text, maxLength)) continue;
    // A space that was added after the words joins the suffix, so that the cursor stays before it.
    const suffix = text.slice(head.length);
    return { insertion: { ...insertion, text, suffix, words }, isLimitReached: wordCount < newWords.length };
  }
  return { insertion: { ...insertion, words }, isLimitReached: newWords.length > 0 };
}
