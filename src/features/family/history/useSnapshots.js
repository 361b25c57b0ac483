import { useCallback } from 'react';
import { useSummariesUntil, useSummaryList } from '../../../components/useSummariesUntil';
import { COLLECTION } from '../model/mapRecords';
import { MAX_POINT_COUNT } from './OrdersChart';

/** Returns the paged `list` of a map's snapshots, and `chart`, the latest ones of `level`. */
export function useSnapshots(mapId, level) {
  const isListed = useCallback((summary) => summary.mapId === mapId && summary.type === 'snapshot', [mapId]);
  const selectCharted = useCallback(
    (summaries) => summaries.filter((summary) => summary.mapId === mapId && summary.level === level),
    [mapId, level],
  );
  const hasEnoughPoints = useCallback(
    (summaries) => selectCharted(summaries).length > MAX_POINT_COUNT,
    [selectCharted],
  );
  const list = useSummaryList(COLLECTION, isListed);
  const { summaries, isSettled } = useSummariesUntil(COLLECTION, hasEnoughPoints);
  const status = list.status === 'ready' && !list.isSettled ? 'loading' : list.status;
  return { list: { ...list, status }, chart: { snapshots: selectCharted(summaries), isSettled } };
}
