import { stripNotices } from './pastedChat/stripNotices';
import { stripTimestamp } from './pastedChat/stripTimestamp';

const MARKED_LINES_PATTERN = /^(?:\u200e.*\n?)+/;
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/;
const NO_BREAK_SPACE_PATTERN = /[\u00a0\u2009\u202f]/g;
const AUTHOR_PATTERN = /^(.{1,80}?):(?: |$)/;
const QUOTATION_MARK_PATTERN = /["“”„«»]/g;
// The subject of an exported chat, such as "WhatsApp Chat with Sam".
const TITLE_PATTERN = /^(?:\S+ ){0,3}WhatsApp[^.!?]{0,60}(?:\.txt)?$/;

const stripDirectionMarks = (text) => text.replace(DIRECTION_MARK_PATTERN, '').trim();
const splitLines = (text) =>
  text
    .normalize('NFC')
    .replace(NO_BREAK_SPACE_PATTERN, ' ')
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.trimEnd());
const isBlankOrTitle = (line) => stripDirectionMarks(line) === '' || TITLE_PATTERN.test(line.trim());

/** Groups `lines` by timestamp, or returns null if text that would be lost precedes the first one. */
function splitEntries(lines) {
  const entries = [];
  for (const line of lines) {
    const content = stripTimestamp(line);
    if (content !== null) entries.push([content]);
    else if (entries.length > 0) entries[entries.length - 1].push(line);
    else if (!isBlankOrTitle(line)) return null;
  }
  return entries;
}

/** Returns `{author, body}`, or null for a system notice, which has no author. */
function parseEntry([firstLine, ...continuationLines]) {
  const match = AUTHOR_PATTERN.exec(firstLine);
  if (!match) return null;
  const author = stripDirectionMarks(match[1]);
  // In `Sam changed the subject to "Trip: day 1"`, the colon is inside a quotation.
  const hasOpenQuotation = (author.match(QUOTATION_MARK_PATTERN) ?? []).length % 2 === 1;
  if (author === '' || hasOpenQuotation) return null;
  return { author, body: [firstLine.slice(match[0].length), ...continuationLines].join('\n') };
}

/** iOS starts all text that it generates with a left-to-right mark, in every language. */
function stripMarkedLines(entries) {
  // A mark on every entry does not distinguish notices from messages.
  if (entries.every(({ body }) => MARKED_LINES_PATTERN.test(body))) return entries;
  return entries.map(({ author, body }) => ({ author, body: body.replace(MARKED_LINES_PATTERN, '') }));
}

/**
 * Parses a WhatsApp export, or text copied from selected WhatsApp messages, into `[{author, text}]`
 * without timestamps, system notices and media placeholders. Returns null for any other `text`.
 */
export function parsePastedChat(text) {
  const entries = splitEntries(splitLines(text));
  if (entries === null) return null;
  const messages = stripMarkedLines(entries.map(parseEntry).filter(Boolean))
    .map(({ author, body }) => ({ author, text: stripDirectionMarks(stripNotices(body)) }))
    .filter((message) => message.text !== '');
  return messages.length > 0 ? messages : null;
}

/**
 * Finds a WhatsApp chat in `text`, also below other lines. Returns null, or `{precedingText, messages}`
 * with the `messages` of `parsePastedChat`.
 */
export function findPastedChat(text) {
  const lines = splitLines(text);
  const startIndex = lines.findIndex((line) => stripTimestamp(line) !== null);
  const messages = startIndex === -1 ? null : parsePastedChat(lines.slice(startIndex).join('\n'));
  if (!messages) return null;
  const precedingLines = lines.slice(0, startIndex).filter((line) => !isBlankOrTitle(line));
  return { precedingText: precedingLines.join('\n'), messages };
}
