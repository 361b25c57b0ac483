const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_SPAN_DAY_COUNT = 3 * 365;

/** Fictional, model-written content. */
const REPORTS = [
  {
    sourceText: [
      'Me: I’m having dinner with my sister tonight, back around ten',
      'Them: Oh. Fine.',
      'Them: After everything I do for you, I get to eat alone again',
      'Me: We talked about it on Monday',
      'Them: That never happened. You always make things up',
      'Me: I can show you the message',
      'Them: If you cared about me you’d stay home',
    ].join('\n'),
    score: 68,
    band: 'high',
    dominantPattern: 'guilt_tripping',
    quotes: [
      {
        text: 'If you cared about me you’d stay home',
        pattern: 'guilt_tripping',
        explanation: 'Makes affection depend on giving in.',
        sender: 'incoming',
      },
      {
        text: 'That never happened. You always make things up',
        pattern: 'gaslighting',
        explanation: 'Denies an event and attacks your memory.',
        sender: 'incoming',
      },
    ],
    summary: 'They make your evening out sound like a debt to them, then deny a talk you remember.',
  },
  {
    sourceText: 'Them: I was hurt that you left early\nMe: Thanks for telling me. Coffee on Sunday?',
    score: 12,
    band: 'low',
    dominantPattern: 'none',
    quotes: [],
    summary: 'They name a feeling and you answer it. Neither of you applies pressure.',
  },
  {
    sourceText: 'Me: Could you look at the slides today?\nThem: Sure, not like I have a job of my own',
    score: 36,
    band: 'moderate',
    dominantPattern: 'passive_aggression',
    quotes: [
      {
        text: 'Sure, not like I have a job of my own',
        pattern: 'passive_aggression',
        explanation: 'Agrees in words while signalling resentment.',
        sender: 'incoming',
      },
    ],
    summary: 'They agree to help, but use sarcasm to show that they mind.',
  },
];

const REWRITES = [
  {
    original: 'You never listen. Pick him up Friday at 5, for once.',
    score: 57,
    casual: 'I’m not feeling heard. Can you pick him up Friday at 5?',
    professional: 'Please confirm that you will collect him on Friday at 5.',
    copied: 'casual',
  },
  {
    original: 'Are you incapable of reading an email? The deadline was yesterday.',
    score: 78,
    casual: 'The deadline was yesterday and I still need it. When can you send it?',
    professional: 'The deadline passed yesterday. Please let me know when I can expect it.',
    copied: 'none',
  },
];

/** Repeats `templates`, newest first: two days apart, or closer so that they fit in three years. */
function createDatedRecords(templates, count, now) {
  const intervalMs = Math.min(2, MAX_SPAN_DAY_COUNT / count) * DAY_MS;
  return Array.from({ length: count }, (_, index) => ({
    ...templates[index % templates.length],
    safetyFlags: [],
    createdAt: new Date(now.getTime() - index * intervalMs).toISOString(),
  }));
}

export function createSampleReports(count, now = new Date()) {
  return createDatedRecords(REPORTS, count, now).map((report) => ({ ...report, imageCount: 1 }));
}

export function createSampleRewrites(count, now = new Date()) {
  return createDatedRecords(REWRITES, count, now);
}
