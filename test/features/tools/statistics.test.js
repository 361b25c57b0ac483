import { computeStatistics } from '../../../src/features/tools/progress/statistics';

const TODAY = new Date(2027, 0, 11);

const createSummary = (date, intensityBefore = null, intensityAfter = null) => ({
  date: date.toISOString(),
  durationSec: 40,
  intensityBefore,
  intensityAfter,
});
const getLastBucket = (summaries) => computeStatistics(summaries, 'week', TODAY).buckets[6];

test.each([
  ['week', new Date(2027, 0, 5), 7],
  ['month', new Date(2026, 11, 13), 30],
  ['year', new Date(2026, 1, 1), 12],
])('a %s starts at %s and has %i buckets', (periodName, startDate, bucketCount) => {
  const summaries = [TODAY, startDate, new Date(startDate.getTime() - 1)].map((date) => createSummary(date));
  const { sessionCount, minuteCount, buckets } = computeStatistics(summaries, periodName, TODAY);
  expect({ sessionCount, minuteCount }).toEqual({ sessionCount: 2, minuteCount: 2 });
  expect(buckets.map((bucket) => bucket.sessionCount)).toEqual([1, ...Array(bucketCount - 2).fill(0), 1]);
});

test('a missing intensity is null', () => {
  expect(getLastBucket([createSummary(TODAY, 60)])).toMatchObject({
    before: 60,
    after: null,
    isPaired: false,
  });
});

test('an intensity of zero counts', () => {
  expect(getLastBucket([createSummary(TODAY, 60, 0)])).toMatchObject({ after: 0, isPaired: true });
});

test('a change compares only sessions with both ratings', () => {
  const summaries = [createSummary(TODAY, 60, 40), createSummary(TODAY, 80, 40), createSummary(TODAY, 100)];
  expect(computeStatistics(summaries, 'week', TODAY).intensityChange).toBe(-30);
  expect(getLastBucket(summaries)).toMatchObject({ before: 70, after: 40 });
});

test('there is no change without a session with both ratings', () => {
  const summaries = [createSummary(TODAY, 60), createSummary(TODAY, null, 10)];
  expect(computeStatistics(summaries, 'week', TODAY).intensityChange).toBeNull();
});
