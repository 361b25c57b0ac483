/** At most one of the three holds a value. */
export const DRAFT_KEYS = {
  /** `{messages, partIndex?}` while the conversation is shown as bubbles. */
  conversation: 'analysis.conversation',
  /** The text while it is edited as plain text. */
  text: 'analysis.text',
  /** A report that has not been saved. */
  report: 'analysis.report',
};

/** The number of screenshots that the conversation or text came from. */
export const IMAGE_COUNT_DRAFT_KEY = 'analysis.imageCount';

/** The message in the edit sheet, from its first change until the sheet closes. */
export const EDITED_MESSAGE_DRAFT_KEY = 'analysis.editedMessage';

/** Makes `value` the only analysis draft. `name` is a key of `DRAFT_KEYS`. */
export function replaceDraft(drafts, name, value) {
  drafts.set(DRAFT_KEYS[name], value);
  const otherKeys = Object.values(DRAFT_KEYS).filter((key) => key !== DRAFT_KEYS[name]);
  drafts.remove(...otherKeys, EDITED_MESSAGE_DRAFT_KEY);
}

export function clearDrafts(drafts) {
  drafts.remove(...Object.values(DRAFT_KEYS), IMAGE_COUNT_DRAFT_KEY, EDITED_MESSAGE_DRAFT_KEY);
}
