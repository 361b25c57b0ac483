export const ANALYSIS_MAX_LENGTH = 8000;
export const REWRITE_MAX_LENGTH = 1000;
export const REFLECTION_NOTES_MAX_LENGTH = 2000;
export const VOICE_MAX_LENGTH = 1000;

/** `textFields` get the crisis check. An operation without a `quotaName` needs premium. */
export const AI_OPERATIONS = {
  analyse: { path: '/ai/analyse', textFields: ['text'], quotaName: 'analyses' },
  rewrite: { path: '/ai/rewrite', textFields: ['text', 'replyTo'], quotaName: 'rewrites' },
  reflect: { path: '/ai/reflect', textFields: ['notes'], quotaName: null },
  voice: { path: '/ai/voice', textFields: ['transcript'], quotaName: 'voice' },
};
