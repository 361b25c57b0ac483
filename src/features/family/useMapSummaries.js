import { useMemo } from 'react';
import { useSummaries } from '../../core/records/useSummaries';
import { COLLECTION, selectChildren } from './model/mapRecords';

/** Follows every summary of the collection, since a map is older than any page of its snapshots. */
export function useMapSummaries() {
  const { summaries, status, isComplete, retry } = useSummaries(COLLECTION, Infinity);
  return { summaries, retry, status: status === 'ready' && !isComplete ? 'loading' : status };
}

/** Adds `children` to `useMapSummaries`: the map's summaries of `type` (`figure` or `snapshot`). */
export function useMapChildren(mapId, type) {
  const source = useMapSummaries();
  const { summaries } = source;
  const children = useMemo(() => selectChildren(summaries, mapId, type), [summaries, mapId, type]);
  return { ...source, children };
}
