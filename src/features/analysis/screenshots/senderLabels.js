import { getPitch, getRelativeSize, isAligned, MAX_WRAP_PITCH } from './geometry';
import { isMetadataText } from './metadataText';
import { SHORT_REPLIES, TIME_PREPOSITIONS } from './vocabulary';

const MAX_LABEL_PITCH = 1.95;
const MAX_LABEL_SIZE = 0.85;
const MAX_HEADING_WORD_COUNT = 3;
const MAX_QUOTE_PITCH = 2.6;
const MAX_QUOTE_SIZE = 0.97;
const MAX_QUOTE_LINE_COUNT = 3;
const MIN_QUOTE_INDENT = 0.3;
const MAX_QUOTE_INDENT = 1.6;
const NAME_WORD = "[A-ZÀ-ÞĄĆĘŁŃŚŹŻ][a-zß-ž'’-]+";
const NAME_PATTERN = new RegExp(
  `^(?:~ ?)?(?:[A-Z][a-z]\\. )?${NAME_WORD}(?: ${NAME_WORD}){0,2}(?: ?[>›])?$|^\\+\\d[\\d ()-]{7,18}$`,
);

export const isNameText = (text) => text.length <= 40 && NAME_PATTERN.test(text);

const isName = (line) => isNameText(line.text) && !SHORT_REPLIES.has(line.words[0]);
const hasTime = ({ timestamp, trailingTime }) =>
  Boolean(timestamp || (trailingTime && !trailingTime.followsPreposition));

const startsParagraph = (lines, index, layout) =>
  index === 0 || getPitch(lines[index - 1], lines[index], layout) > MAX_WRAP_PITCH;

function findParagraphEnd(lines, startIndex, layout) {
  let index = startIndex;
  while (index + 1 < lines.length && !startsParagraph(lines, index + 1, layout)) index += 1;
  return index;
}

/** Tells whether `lines[index]` starts a paragraph and has aligned text directly below it. */
function precedesText(lines, index, layout) {
  const nextLine = lines[index + 1];
  return (
    nextLine !== undefined &&
    startsParagraph(lines, index, layout) &&
    getPitch(lines[index], nextLine, layout) < MAX_LABEL_PITCH &&
    isAligned(lines[index].left, nextLine.left, layout)
  );
}

/** A heading is a name and a time on one row, as in "sam Today at 9:41". */
function isHeadingText(line) {
  if (line.timestamp?.isInline) return line.words.length <= MAX_HEADING_WORD_COUNT;
  if (!line.trailingTime) return false;
  const nameWordCount = line.words.findIndex((_, index) =>
    isMetadataText(line.text, line.words.slice(index)),
  );
  return (
    nameWordCount >= 1 &&
    nameWordCount <= MAX_HEADING_WORD_COUNT &&
    !TIME_PREPOSITIONS.has(line.words[nameWordCount - 1])
  );
}

/** Returns the headings of a single-column layout, where times precede messages instead of ending them. */
function findHeadings(lines, layout) {
  const candidates = lines.filter(
    (line, index) => isHeadingText(line) && startsParagraph(lines, index, layout),
  );
  const headings = lines.filter(
    (line, index) =>
      isHeadingText(line) &&
      precedesText(lines, index, layout) &&
      !hasTime(lines[findParagraphEnd(lines, index + 1, layout)]),
  );
  if (headings.length === 0 || 2 * headings.length < lines.filter(hasTime).length) return [];
  // A heading above a photo has no text directly below it.
  return candidates.filter((line) => isAligned(line.left, headings[0].left, layout));
}

/** Returns the names above incoming bubbles in a group chat. */
function findNames(lines, layout) {
  const isCandidate = (line) => !line.timestamp && isName(line);
  const smallNames = lines.filter(
    (line) => isCandidate(line) && getRelativeSize(line, layout) < MAX_LABEL_SIZE,
  );
  const leadingIndexes = [...lines.keys()].filter(
    (index) =>
      isCandidate(lines[index]) &&
      precedesText(lines, index, layout) &&
      getRelativeSize(lines[index + 1], layout) > MAX_LABEL_SIZE,
  );
  // One capitalized first line may be the start of a message. Several indicate a group chat, if their
  // bubbles have timestamps: apps that put the name inside the bubble also put the time there.
  const timedIndexes = leadingIndexes.filter((index) =>
    hasTime(lines[findParagraphEnd(lines, index + 1, layout)]),
  );
  const isGroupChat = timedIndexes.length > 0 && smallNames.length + leadingIndexes.length > 1;
  const names = [...smallNames, ...(isGroupChat ? leadingIndexes.map((index) => lines[index]) : [])];
  const nameTexts = new Set(names.map((line) => line.text));
  return lines.filter((line) => !line.timestamp && nameTexts.has(line.text));
}

/** Returns the lines quoted in replies: a name and smaller text, indented above the reply itself. */
function findQuotedLines(lines, layout) {
  return lines.flatMap((line, index) => {
    if (line.timestamp || !isName(line)) return [];
    const getIndent = (other) => (line.left - other.left) / layout.fontSize;
    const nextLines = lines.slice(index + 1, index + 2 + MAX_QUOTE_LINE_COUNT);
    const replyIndex = nextLines.findIndex((other) => Math.abs(getIndent(other)) > MIN_QUOTE_INDENT);
    if (replyIndex < 1) return [];

    const [reply, quotedLines] = [nextLines[replyIndex], nextLines.slice(0, replyIndex)];
    const lastLine = quotedLines[replyIndex - 1];
    const isQuote =
      getIndent(reply) > 0 &&
      getIndent(reply) < MAX_QUOTE_INDENT &&
      findParagraphEnd(lines, index, layout) >= index + replyIndex &&
      getPitch(lastLine, reply, layout) < MAX_QUOTE_PITCH &&
      quotedLines.every((other) => !other.timestamp && getRelativeSize(other, layout) < MAX_QUOTE_SIZE);
    return isQuote ? [line, ...quotedLines] : [];
  });
}

/**
 * Removes sender names, and quoted messages, which would be attributed to the person who replies.
 * Returns `{lines, hasHeadings, hasNames}`.
 */
export function removeSenderLabels(lines, layout) {
  const headings = findHeadings(lines, layout);
  const quotedLines = new Set(findQuotedLines(lines, layout));
  const hasHeadings = headings.length > 0;
  const names = hasHeadings ? [] : findNames(lines, layout).filter((line) => !quotedLines.has(line));
  const labels = new Set([...headings, ...names, ...quotedLines]);
  return { lines: lines.filter((line) => !labels.has(line)), hasHeadings, hasNames: names.length > 0 };
}
