import { AREA_NAMES, MAX_ANSWER, MIN_ANSWER } from '../../src/features/assessments/areas';
import { completeAttempt, createAttempt } from '../../src/features/assessments/attempts';
import questionCatalog from '../../src/features/assessments/questionCatalog.json';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_SPAN_DAY_COUNT = 3 * 365;
const SUBSCALE_OFFSETS = [1, 0.4, -0.3, -1];

/** A Park–Miller generator of values in [0, 1). `seed` is a positive integer. */
export function createSeededRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7_919_993) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Returns a completed attempt whose item scores (1–7, after reversal) are `getItemScore(subscaleIndex)`. */
export function createCompletedAttempt(area, getItemScore, completedAt, random = createSeededRandom(1)) {
  const attempt = createAttempt(area, [], random);
  const subscales = questionCatalog[area];
  const answers = attempt.questionIds.map((id) => {
    const subscaleIndex = subscales.findIndex(({ questionIds }) => questionIds.includes(id));
    const score = Math.min(MAX_ANSWER, Math.max(MIN_ANSWER, Math.round(getItemScore(subscaleIndex))));
    return subscales[subscaleIndex].reversedIds.includes(id) ? MIN_ANSWER + MAX_ANSWER - score : score;
  });
  const startedAt = new Date(completedAt.getTime() - 4 * MINUTE_MS).toISOString();
  return { ...completeAttempt(attempt, answers, completedAt), startedAt };
}

/** Returns an attempt in progress with `answerCount` answers. */
export function createOpenAttempt(area, answerCount, startedAt = new Date()) {
  return {
    ...createAttempt(area, [], createSeededRandom(2)),
    answers: Array.from({ length: answerCount }, (_, index) => 3 + (index % 4)),
    startedAt: startedAt.toISOString(),
  };
}

/**
 * Returns `count` completed attempts, newest first, that cycle through the areas and improve over time.
 * They are three days apart, or closer so that they fit in three years.
 */
export function createSampleAttempts(count, now = new Date()) {
  const random = createSeededRandom(3);
  const intervalMs = Math.min(3, MAX_SPAN_DAY_COUNT / count) * DAY_MS;
  return Array.from({ length: count }, (_, index) => {
    const areaIndex = index % AREA_NAMES.length;
    const meanScore = 5.3 - (areaIndex % 3) * 0.5 - (1.3 * index) / count;
    const getItemScore = (subscaleIndex) =>
      meanScore + SUBSCALE_OFFSETS[subscaleIndex] + 3 * (random() - 0.5);
    const completedAt = new Date(now.getTime() - index * intervalMs);
    return createCompletedAttempt(AREA_NAMES[areaIndex], getItemScore, completedAt, random);
  });
}
