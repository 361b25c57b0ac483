import { useEffect, useEffectEvent } from 'react';
import { useStorageAction } from '../../components/useStorageAction';
import { useCore } from '../../core/CoreContext';
import { useDraft } from '../../core/drafts/useDraft';
import { getNewDraftKey, isToolDraftKey } from './draftKeys';
import { getEndDate } from './runs/run';
import { recoverBreathingRun, saveEndedTimedRun } from './runs/saveRun';

const isClosed = (record) => record.deleted || record.state === 'reviewed';

/** Removes the drafts of sessions that were deleted or reviewed, on this device or another. */
async function removeObsoleteDrafts({ drafts, records }) {
  const entries = Object.entries(drafts.store.getState()).filter(
    ([key, draft]) => isToolDraftKey(key) && draft,
  );
  if (entries.length === 0) return;
  // Only this read tells a tombstone from a session that has not been saved yet.
  const stored = await records.replication.readStored(
    'sessions',
    entries.map(([, draft]) => draft.id),
  );
  const closedIds = stored.records.filter(isClosed).map((record) => record.id);
  const obsoleteKeys = entries.filter(([, draft]) => closedIds.includes(draft.id)).map(([key]) => key);
  if (obsoleteKeys.length > 0) drafts.remove(...obsoleteKeys);
}

// After a failed read, the next change or launch tries again.
const cleanDrafts = (core) => Promise.allSettled([removeObsoleteDrafts(core)]);

/**
 * Saves the runs that end without their screen, and removes obsolete drafts. It stays mounted for the life of
 * the app, so that export and sync have every session. Without a draft it reads nothing.
 */
export function SessionMaintenance() {
  const core = useCore();
  const runStorageAction = useStorageAction();
  const timedRun = useDraft(getNewDraftKey('timed'));

  useEffect(() => {
    cleanDrafts(core);
    return core.records.subscribe(
      ({ collection, records }) => collection === 'sessions' && records.some(isClosed) && cleanDrafts(core),
    );
  }, [core]);

  const recoverAtLaunch = useEffectEvent(() => runStorageAction(() => recoverBreathingRun(core)));
  useEffect(() => {
    recoverAtLaunch();
  }, []);

  useEffect(() => {
    if (!timedRun) return undefined;
    let timer;
    // A timer can fire early, or not at all in the background, so each call reads the clock.
    function saveOrWait() {
      clearTimeout(timer);
      const remainingMs = (getEndDate(timedRun)?.getTime() ?? 0) - Date.now();
      if (remainingMs > 0) timer = setTimeout(saveOrWait, remainingMs);
      else runStorageAction(() => saveEndedTimedRun(core));
    }
    saveOrWait();
    const unsubscribe = core.services.appState.subscribe((state) => state === 'active' && saveOrWait());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [core, timedRun, runStorageAction]);

  return null;
}
