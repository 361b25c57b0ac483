import { getPitch, groupRows } from './geometry';
import { PLACEHOLDER_PATTERN } from './vocabulary';

// Above the top row of keys there is always the composer, and usually a suggestion bar.
const COMPOSER_OFFSET = 4.6;
const SUGGESTION_BAR_HEIGHT = 2.6;
const MAX_PLACEHOLDER_OFFSET = 10;
const MIN_KEY_COUNT = 3;
const KEY_ROW_PATTERN = /qwert|azert|ertyu|rtzui|asdfg|sdfgh|xcvbn/;
const KEYS_PATTERN = /^\w(?: \w)*$/;
// Slack and Discord name the channel or the recipient: "Message #general".
const RECIPIENT_PATTERN =
  /^\S{0,2} ?(?:Messag|Mensa|Nachricht|Enviar|Envoyer|Invia|Napisz|Conversar)[^#@]{0,20} [#@]\S+$/;

function isKeyRow(row) {
  if (row.length === 1 && !row[0].hasWord && row[0].words.length < 2 * MIN_KEY_COUNT) return false;
  const keys = row.filter((line) => KEYS_PATTERN.test(line.normalizedText));
  return (
    keys.length >= MIN_KEY_COUNT || KEY_ROW_PATTERN.test(row.map((line) => line.words.join('')).join(''))
  );
}

const isSentence = (line) => line.words.filter((word) => word.length > 2).length >= 3 && !isKeyRow([line]);

/** Returns the first line of the keyboard: rows of keys in the lower half, with no sentence below them. */
function findKeyboard(lines, layout) {
  const lowerLines = lines.filter((line) => line.centerY > layout.height / 2);
  const lastSentenceIndex = lowerLines.findLastIndex(isSentence);
  const keyRows = groupRows(lowerLines.slice(lastSentenceIndex + 1)).filter(isKeyRow);
  return keyRows.length >= 2 ? keyRows[0][0] : undefined;
}

/** Returns the last line before `bottom` that is the placeholder of the composer, if no sentence follows it. */
function findPlaceholder(lines, bottom, layout) {
  for (let index = lines.length - 1; index >= 0; index -= 1) {
    const line = lines[index];
    if (bottom - line.centerY > MAX_PLACEHOLDER_OFFSET * layout.fontSize) break;
    const isPlaceholder = PLACEHOLDER_PATTERN.test(line.normalizedText) || RECIPIENT_PATTERN.test(line.text);
    if (isPlaceholder && line.left < 0.5 * layout.width) return line;
    if (isSentence(line)) break;
  }
  return undefined;
}

/** Removes the composer, with any unsent draft above an open keyboard, and everything below it. */
export function removeFooter(lines, layout) {
  const keyboard = findKeyboard(lines, layout);
  const placeholder = findPlaceholder(lines, keyboard?.centerY ?? layout.height, layout);
  if (placeholder) return lines.filter((line) => getPitch(line, placeholder, layout) > 1);
  if (!keyboard) return lines;

  const isAboveKeyboard = (line, offset) => getPitch(line, keyboard, layout) > offset;
  const barLines = lines.filter(
    (line) => isAboveKeyboard(line, 1) && !isAboveKeyboard(line, COMPOSER_OFFSET),
  );
  const hasSuggestionBar = barLines.filter((line) => line.hasWord).length > 1;
  return lines.filter((line) =>
    isAboveKeyboard(line, COMPOSER_OFFSET + (hasSuggestionBar ? SUGGESTION_BAR_HEIGHT : 0)),
  );
}
