import { useMemo } from 'react';
import { useSummaries } from '../../core/records/useSummaries';
import { COLLECTION, selectFigures } from './model/mapRecords';

/** Follows the first batch of summaries, which holds every map and figure, since those are pinned. */
export const useMapSummaries = () => useSummaries(COLLECTION, 1);

export function useFigures(mapId) {
  const { summaries } = useMapSummaries();
  return useMemo(() => selectFigures(summaries, mapId), [summaries, mapId]);
}
