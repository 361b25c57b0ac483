import { NOTICE_PHRASES } from './noticePhrases';

const joinPhrases = (category) =>
  Object.values(NOTICE_PHRASES)
    .flatMap((phrases) => phrases[category])
    .join('|');

const NOTICE = `(?:${joinPhrases('notices')})\\.?`;
const GENERATED_TEXT_PATTERN = new RegExp(
  [
    `^${NOTICE}$`,
    // iOS appends the placeholder to a caption, after a left-to-right mark.
    `\u200e${NOTICE}$`,
    `< ?(?:${joinPhrases('markers')})[^<>\\n]{0,200}>`,
    `^.{1,200}\\.\\w{2,5} \\((?:${joinPhrases('attachmentLabels')})\\)$`,
  ].join('|'),
  'gim',
);

/** Removes media placeholders, call notices and edit markers from `text`, and keeps captions. */
export function stripNotices(text) {
  return text.replace(GENERATED_TEXT_PATTERN, '');
}
