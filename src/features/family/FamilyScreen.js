import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordStateScreen } from '../../components/LoadStates';
import { useCore } from '../../core/CoreContext';
import { useSetting } from '../../core/settings/useSetting';
import { listOrphanedDraftKeys } from './draftKeys';
import { FirstVisit } from './FirstVisit';
import { MapScreen } from './MapScreen';
import { useMapSummaries } from './useMapSummaries';

export function FamilyScreen() {
  const { t } = useTranslation();
  const { drafts } = useCore();
  const { summaries, status, retry } = useMapSummaries();
  const selectedMapId = useSetting('familyMapId');

  // Text typed about a figure or a map must not outlive it, whichever device deleted it.
  useEffect(() => {
    if (status !== 'ready') return;
    const orphanedKeys = listOrphanedDraftKeys(drafts.store.getState(), summaries);
    if (orphanedKeys.length > 0) drafts.remove(...orphanedKeys);
  }, [drafts, status, summaries]);

  if (status !== 'ready')
    return <RecordStateScreen title={t('tabs.family')} status={status} onRetry={retry} />;
  const maps = summaries.filter(({ type }) => type === 'map');
  if (maps.length === 0) return <FirstVisit />;
  // The oldest map is the default, so that a new one arriving by sync does not replace the one on screen.
  return <MapScreen map={maps.find(({ id }) => id === selectedMapId) ?? maps[maps.length - 1]} maps={maps} />;
}
