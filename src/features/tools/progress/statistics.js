import { hasBothRatings } from '../../../components/describeSession';
import { addLocalDays } from '../../../core/utilities/localDate';

const getMonthStart = (today, offset) => new Date(today.getFullYear(), today.getMonth() + offset, 1);

/** Each period ends today, and is divided into local days or months. */
export const PERIODS = {
  week: { bucketCount: 7, getBucketStart: addLocalDays, dateFormat: 'shortDay' },
  month: { bucketCount: 30, getBucketStart: addLocalDays, dateFormat: 'shortDay' },
  year: { bucketCount: 12, getBucketStart: getMonthStart, dateFormat: 'monthWithYear' },
};

export function getPeriodStart(periodName, today) {
  const { bucketCount, getBucketStart } = PERIODS[periodName];
  return getBucketStart(today, 1 - bucketCount);
}

/** Returns the rounded mean of the numbers among `values`, or null without any. */
function getMean(values) {
  const numbers = values.filter(Number.isFinite);
  if (numbers.length === 0) return null;
  return Math.round(numbers.reduce((sum, value) => sum + value, 0) / numbers.length);
}

/** Sessions with both ratings take precedence, so that a drawn change compares the same sessions. */
function summarizeBucket(startDate, summaries) {
  const pairedSummaries = summaries.filter(hasBothRatings);
  const ratedSummaries = pairedSummaries.length > 0 ? pairedSummaries : summaries;
  return {
    startDate,
    sessionCount: summaries.length,
    isPaired: pairedSummaries.length > 0,
    before: getMean(ratedSummaries.map((summary) => summary.intensityBefore)),
    after: getMean(ratedSummaries.map((summary) => summary.intensityAfter)),
  };
}

/** Returns the totals of a period and its buckets, oldest first. A missing intensity is null, never 0. */
export function computeStatistics(summaries, periodName, today) {
  const { bucketCount, getBucketStart } = PERIODS[periodName];
  // ISO timestamps in UTC sort as text, which saves parsing each summary's date.
  const boundaries = Array.from({ length: bucketCount + 1 }, (_, index) =>
    getBucketStart(today, index + 1 - bucketCount).toISOString(),
  );
  const selectBetween = (items, start, end) => items.filter(({ date }) => date >= start && date < end);
  const periodSummaries = selectBetween(summaries, boundaries[0], boundaries[bucketCount]);
  return {
    sessionCount: periodSummaries.length,
    minuteCount: Math.ceil(periodSummaries.reduce((sum, summary) => sum + summary.durationSec, 0) / 60),
    intensityChange: getMean(
      periodSummaries
        .filter(hasBothRatings)
        .map((summary) => summary.intensityAfter - summary.intensityBefore),
    ),
    buckets: boundaries
      .slice(0, -1)
      .map((start, index) =>
        summarizeBucket(start, selectBetween(periodSummaries, start, boundaries[index + 1])),
      ),
  };
}
