import { summarizeAttempt } from './summaries/attempts';
import { summarizeMapRecord } from './summaries/maps';
import { summarizeReport } from './summaries/reports';
import { summarizeRewrite } from './summaries/rewrites';
import { summarizeSession } from './summaries/sessions';

/**
 * `dateField` orders a collection and never changes after the first save.
 * `summarize` picks the few fields that lists and charts need.
 */
export const COLLECTIONS = {
  reports: { dateField: 'createdAt', summarize: summarizeReport },
  rewrites: { dateField: 'createdAt', summarize: summarizeRewrite },
  attempts: { dateField: 'startedAt', summarize: summarizeAttempt },
  sessions: { dateField: 'startedAt', summarize: summarizeSession },
  maps: { dateField: 'createdAt', summarize: summarizeMapRecord },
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
  return record?.[COLLECTIONS[collection].dateField]?.slice(0, 7) ?? null;
}
