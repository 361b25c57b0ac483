import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useCore } from '../CoreContext';

export const SUMMARY_PAGE_SIZE = 50;

/**
 * Follows the summaries of `collection`, newest first.
 *
 * At least `minimumCount` are loaded (pass `Infinity` for all), and `loadMore` adds a page. `status` is
 * `loading`, `error`, or `ready` once the first ones are there; `isComplete` tells whether all are.
 */
export function useSummaries(collection, minimumCount = SUMMARY_PAGE_SIZE) {
  const { records } = useCore();
  const store = records.getSummaryStore(collection);
  const { summaries, isLoaded, isComplete } = useStore(store);
  const [hasFailed, setHasFailed] = useState(false);

  const load = useCallback(
    (count) =>
      records.loadSummaries(collection, count).then(
        () => setHasFailed(false),
        () => setHasFailed(true),
      ),
    [records, collection],
  );

  const isShort = !isComplete && summaries.length < minimumCount;
  useEffect(() => {
    if (isShort) load(minimumCount);
  }, [load, minimumCount, isShort]);

  const loadedStatus = isLoaded ? 'ready' : 'loading';
  return {
    summaries,
    isComplete,
    status: hasFailed ? 'error' : loadedStatus,
    loadMore: () => load(store.getState().summaries.length + SUMMARY_PAGE_SIZE),
    retry: () => load(minimumCount),
  };
}
