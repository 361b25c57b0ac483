import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useCore } from '../core/CoreContext';
import { loadNextBatch, selectPrefix } from '../core/records/readSummariesUntil';
import { SUMMARY_PAGE_SIZE } from '../core/records/useSummaries';

const subscribeToNothing = () => () => undefined;

/**
 * Follows the newest summaries of `collection`, and loads older ones until `isSufficient(summaries)` or
 * there are no more; `isSettled` is then true. `isSufficient` must keep its identity between renders.
 * A screen without focus neither loads nor renders. `status` and `retry` are those of `useSummaries`.
 */
export function useSummariesUntil(collection, isSufficient) {
  const { records } = useCore();
  const store = records.getSummaryStore(collection);
  const state = useSyncExternalStore(useIsFocused() ? store.subscribe : subscribeToNothing, store.getState);
  const { summaries, isSettled } = useMemo(() => selectPrefix(state, isSufficient), [state, isSufficient]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isSettled && !hasFailed) loadNextBatch(records, collection).catch(() => setHasFailed(true));
  }, [records, collection, state, isSettled, hasFailed]);

  const loadedStatus = state.isLoaded ? 'ready' : 'loading';
  return {
    summaries,
    isSettled,
    status: hasFailed && !isSettled ? 'error' : loadedStatus,
    retry: () => setHasFailed(false),
  };
}

/**
 * Returns `useSummariesUntil` for a `ListScreen` of the summaries that pass `isListed`, which must keep its
 * identity between renders. `items` grows by a page on each `loadMore`.
 */
export function useSummaryList(collection, isListed) {
  const [maxItemCount, setMaxItemCount] = useState(SUMMARY_PAGE_SIZE);
  const hasEnoughItems = useCallback(
    (summaries) => summaries.filter(isListed).length >= maxItemCount,
    [isListed, maxItemCount],
  );
  const source = useSummariesUntil(collection, hasEnoughItems);
  const items = useMemo(() => source.summaries.filter(isListed), [source.summaries, isListed]);
  return { ...source, items, loadMore: () => setMaxItemCount(items.length + SUMMARY_PAGE_SIZE) };
}
