const PREFIX = 'tools:';

// Every draft of this feature holds the `id` of its session.
export const getNewDraftKey = (kind) => `${PREFIX}${kind}`;
export const getEditDraftKey = (sessionId) => `${PREFIX}edit:${sessionId}`;
export const getReviewDraftKey = (sessionId) => `${PREFIX}review:${sessionId}`;
export const isToolDraftKey = (key) => key.startsWith(PREFIX);
