import { summarizeAttempt } from './summaries/attempts';
import { summarizeMapRecord } from './summaries/maps';
import { summarizeReport } from './summaries/reports';
import { summarizeRewrite } from './summaries/rewrites';
import { summarizeSession } from './summaries/sessions';

// Later than any real month, so that its partition loads first.
const PINNED_MONTH = '9999-12';

/**
 * `dateField` orders a collection and never changes after the first save.
 * `summarize` picks the few fields that lists and charts need.
 * The summaries of records that pass `isPinned`, which must never change, precede all others.
 */
export const COLLECTIONS = {
  reports: { dateField: 'createdAt', summarize: summarizeReport },
  rewrites: { dateField: 'createdAt', summarize: summarizeRewrite },
  attempts: { dateField: 'startedAt', summarize: summarizeAttempt },
  sessions: { dateField: 'startedAt', summarize: summarizeSession },
  maps: {
    dateField: 'createdAt',
    summarize: summarizeMapRecord,
    isPinned: ({ type }) => type !== 'snapshot',
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

/** Returns `{id, date, ...}`, or null for a tombstone or a record that lacks the fields of its collection. */
export function createSummary(collection, record) {
  const { dateField, summarize } = COLLECTIONS[collection];
  if (record.deleted || typeof record[dateField] !== 'string') return null;
  try {
    return { id: record.id, date: record[dateField], ...summarize(record) };
  } catch {
    return null;
  }
}

/** Returns the UTC month (`YYYY-MM`) of the index partition that holds `record`, or null without a date. */
export function getPartitionMonth(collection, record) {
  const { dateField, isPinned } = COLLECTIONS[collection];
  const month = record?.[dateField]?.slice(0, 7) ?? null;
  return month && isPinned?.(record) ? PINNED_MONTH : month;
}
