import { getLongestLine, getPitch, getRelativeSize, groupRows, isAligned, isCentered } from './geometry';
import { isNameText } from './senderLabels';
import { PRESENCE_PATTERN, SHORT_REPLIES } from './vocabulary';

const MAX_STATUS_BAR_OFFSET = 2.6;
const MAX_HEADER_OFFSET = 9;
const MAX_ROW_PITCH = 0.8;
const MAX_SUBTITLE_PITCH = 1.9;
const MAX_SUBTITLE_TO_TITLE_RATIO = 0.87;
const MAX_SMALL_TEXT_SIZE = 0.92;
const MIN_LARGE_TEXT_SIZE = 1.1;
const MAX_TITLE_WORD_COUNT = 7;
// Ratios of the width: a title starts after the back button and ends before the call buttons.
const MIN_TITLE_LEFT = 0.1;
const MAX_TITLE_LEFT = 0.5;
const MAX_TITLE_RIGHT = 0.86;
const MIN_CENTERED_TITLE_LEFT = 0.3;
const CLOCK_PATTERN = /\d[:.]\d\d/;
const INDICATOR_PATTERN = /\d ?%|\b(?:[345]G|LTE)\b/;
const BACK_ARROW_PATTERN = /^[<‹〈←€](?: |$)/;

const isSmall = (line, layout) => getRelativeSize(line, layout) < MAX_SMALL_TEXT_SIZE;
// "online" in the size of message text is a message.
const isPresence = (line, layout) =>
  PRESENCE_PATTERN.test(line.normalizedText) && (isSmall(line, layout) || /\d/.test(line.text));

/** Returns the lines of the status bar: a clock or an indicator at the top, with no message beside it. */
function findStatusBar(lines, layout) {
  const isIndicator = (line) => INDICATOR_PATTERN.test(line.text) && !/[a-z]{3}/.test(line.text);
  const anchor = lines.find(
    (line) =>
      line.centerY < MAX_STATUS_BAR_OFFSET * layout.fontSize &&
      (isIndicator(line) || (!line.hasWord && CLOCK_PATTERN.test(line.text))),
  );
  if (!anchor) return [];
  const rowLines = lines.filter((line) => getPitch(anchor, line, layout) < MAX_ROW_PITCH);
  // A timestamp follows its message, so text to the right of a clock is not one.
  const isMessage = (line) =>
    line.left <= anchor.left &&
    !line.isMetadata &&
    !isSmall(line, layout) &&
    (line.hasWord || SHORT_REPLIES.has(line.words[0]));
  // A carrier's name is a word too, but it comes with indicators.
  return rowLines.some(isMessage) && !rowLines.some(isIndicator) ? [] : rowLines;
}

function isSubtitle(line, title, layout) {
  if (getPitch(title, line, layout) > MAX_SUBTITLE_PITCH) return false;
  const isUnderTitle = isAligned(line.left, title.left, layout) || isCentered(line, layout);
  const isSmaller = isSmall(line, layout) || line.fontSize < MAX_SUBTITLE_TO_TITLE_RATIO * title.fontSize;
  return isPresence(line, layout) || (isUnderTitle && isSmaller);
}

/** A cropped screenshot starts with a message, so a title needs evidence besides being first. */
function isTitle(title, conversationLines, hasStatusBar, layout) {
  if (title.words.length > MAX_TITLE_WORD_COUNT || title.trailingTime) return false;
  if (title.left < MIN_TITLE_LEFT * layout.width || title.left > MAX_TITLE_LEFT * layout.width) return false;
  if (title.right > MAX_TITLE_RIGHT * layout.width) return false;

  const isInColumn = conversationLines.some(
    (line) =>
      line.hasWord &&
      isAligned(line.left, title.left, layout) &&
      line.left < MIN_CENTERED_TITLE_LEFT * layout.width &&
      line.right < layout.width - line.left,
  );
  if (!hasStatusBar)
    return !isInColumn && isCentered(title, layout) && title.left > MIN_CENTERED_TITLE_LEFT * layout.width;
  const isFullName = title.words.length > 1 && isNameText(title.text);
  return !isInColumn || isFullName || getRelativeSize(title, layout) > MIN_LARGE_TEXT_SIZE;
}

/** Removes the status bar, the contact's name and the subtitle under it from the start of `lines`. */
export function removeHeader(lines, layout) {
  const statusBar = findStatusBar(lines, layout);
  const remainingLines = lines.slice(statusBar.length);
  const headerLines = remainingLines.filter((line) => line.top < MAX_HEADER_OFFSET * layout.fontSize);
  const titleRow = groupRows(headerLines).find((row) => row.some((line) => line.hasWord && !line.isMetadata));
  if (!titleRow) return remainingLines;

  const followingLines = remainingLines.slice(
    remainingLines.findLastIndex((line) => titleRow.includes(line)) + 1,
  );
  const title = getLongestLine(titleRow);
  const conversationLines = followingLines.filter((line) => !isSubtitle(line, title, layout));
  const hasPresence = [title, ...followingLines].some(
    (line) => getPitch(title, line, layout) <= MAX_SUBTITLE_PITCH && isPresence(line, layout),
  );
  const isHeader =
    hasPresence ||
    (BACK_ARROW_PATTERN.test(titleRow[0].text) && title.words.length <= MAX_TITLE_WORD_COUNT) ||
    isTitle(title, conversationLines, statusBar.length > 0, layout);
  return isHeader ? conversationLines : remainingLines;
}
