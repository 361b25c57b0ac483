export const createAnalysisAnswer = (fields) => ({
  score: 68,
  band: 'high',
  dominantPattern: 'guilt_tripping',
  quotes: [{ text: 'You owe me', pattern: 'guilt_tripping', explanation: 'Turns a favour into a debt.' }],
  summary: 'They apply pressure.',
  safetyFlags: [],
  ...fields,
});

export const createRewriteAnswer = (fields) => ({
  score: 57,
  casual: 'I don’t feel heard.',
  professional: 'I would like to be heard.',
  safetyFlags: [],
  ...fields,
});
