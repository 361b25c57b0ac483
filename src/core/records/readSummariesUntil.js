const INITIAL_PREFIX_LENGTH = 50;

/** Doubles the prefix until it is sufficient, so the work depends on what is needed, not on what is loaded. */
export function selectPrefix({ summaries, isLoaded, isComplete }, isSufficient) {
  for (let count = INITIAL_PREFIX_LENGTH; count < summaries.length; count *= 2) {
    const prefix = summaries.slice(0, count);
    if (isSufficient(prefix)) return { summaries: prefix, isSettled: true };
  }
  return { summaries, isSettled: isComplete || (isLoaded && isSufficient(summaries)) };
}

/** Loads one batch of months, so that other reads and writes can run between two batches. */
export const loadNextBatch = (records, collection) =>
  records.loadSummaries(collection, records.getSummaryStore(collection).getState().summaries.length + 1);

/** Resolves with the newest summaries of `collection` for which `isSufficient` is true, or with all of them. */
export async function readSummariesUntil(records, collection, isSufficient) {
  const { summaries, isSettled } = selectPrefix(records.getSummaryStore(collection).getState(), isSufficient);
  if (isSettled) return summaries;
  await loadNextBatch(records, collection);
  return readSummariesUntil(records, collection, isSufficient);
}
