import { addLocalDays, toLocalDateKey } from '../../src/core/utilities/localDate';

const DAY_MS = 24 * 60 * 60 * 1000;
const INTERVAL_DAY_COUNT = 1.4;
const MAX_SPAN_DAY_COUNT = 3 * 365;
const REVIEW_DELAY_DAY_COUNT = 3;

const REALITY_TEST = {
  kind: 'reality_test',
  durationSec: 140,
  intensityBefore: 75,
  payload: {
    belief: 'If I say no, my friends will stop inviting me',
    prediction: 'If I skip Friday, nobody will message me that weekend',
    result: null,
  },
};

/** Fictional, model-written content. */
const SESSIONS = [
  {
    kind: 'thought_record',
    durationSec: 415,
    intensityBefore: 55,
    intensityAfter: 25,
    payload: {
      situation: 'Maya read my message at lunch and hadn’t answered by the evening.',
      thought: 'She’s tired of me.',
      evidenceFor: 'She usually answers within an hour.',
      evidenceAgainst: 'She has a deadline this week, and on Sunday she suggested a trip together.',
      balancedThought: 'She’s probably busy. One slow reply says little about our friendship.',
      intensities: [55, 60, 70, 40, 25],
      stepIndex: 0,
    },
  },
  {
    kind: 'breathing',
    durationSec: 76,
    intensityBefore: null,
    intensityAfter: null,
    payload: { cycleCount: 4, completedCycleCount: 4 },
  },
  {
    kind: 'timed',
    durationSec: 300,
    intensityBefore: 70,
    intensityAfter: 40,
    payload: { practice: 'cooling_off', minuteCount: 5 },
  },
  {
    ...REALITY_TEST,
    state: 'reviewed',
    intensityAfter: 30,
    outcome: 'Two of them wrote on Saturday, and Jonas asked about next week.',
    payload: { ...REALITY_TEST.payload, result: 'no' },
  },
  {
    kind: 'two_column',
    durationSec: 260,
    intensityBefore: 65,
    intensityAfter: 45,
    payload: {
      template: 'alternatives',
      pairs: [
        { id: 1, left: 'I ruined the meeting', right: 'I lost my thread once, then carried on' },
        { id: 2, left: 'Everyone noticed', right: 'Their questions were all about the plan' },
      ],
    },
  },
  {
    kind: 'breathing',
    durationSec: 114,
    intensityBefore: 85,
    intensityAfter: 60,
    payload: { cycleCount: 6, completedCycleCount: 6 },
  },
  {
    kind: 'timed',
    durationSec: 412,
    intensityBefore: 60,
    intensityAfter: null,
    payload: { practice: 'body_scan', minuteCount: 10 },
  },
];

const DEFAULTS = {
  state: 'done',
  intensityAfter: null,
  linkedAttemptId: null,
  reviewDate: null,
  outcome: null,
};

/** Returns `count` finished sessions of every kind, newest first, within the three years before `now`. */
export function createSampleSessions(count, now = new Date()) {
  const intervalMs = Math.min(INTERVAL_DAY_COUNT, MAX_SPAN_DAY_COUNT / count) * DAY_MS;
  return Array.from({ length: count }, (_, index) => {
    const template = SESSIONS[index % SESSIONS.length];
    const startDate = new Date(now.getTime() - index * intervalMs);
    const reviewDate = toLocalDateKey(addLocalDays(startDate, REVIEW_DELAY_DAY_COUNT));
    return {
      ...DEFAULTS,
      ...template,
      ...(template.kind === 'reality_test' && { reviewDate }),
      startedAt: startDate.toISOString(),
    };
  });
}

/** Returns an unreviewed reality test whose review date is `dayOffset` local days after `now`. */
export function createSampleRealityTest(dayOffset, now = new Date()) {
  return {
    ...DEFAULTS,
    ...REALITY_TEST,
    state: 'active',
    startedAt: addLocalDays(now, Math.min(dayOffset, 0) - REVIEW_DELAY_DAY_COUNT).toISOString(),
    reviewDate: toLocalDateKey(addLocalDays(now, dayOffset)),
  };
}
