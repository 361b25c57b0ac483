import { useEffect } from 'react';
import { useStorageAction } from '../../../components/useStorageAction';
import { useCore } from '../../../core/CoreContext';
import { isToolDraftKey } from '../draftKeys';
import { recoverBreathingRun } from '../runs/saveRun';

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

function isClosed(record) {
  return record.deleted || record.state === 'reviewed';
}

/** The work that waits for the Tools tab, to stay off the launch path. Reminders wait for `isLoaded`. */
export function useSessionMaintenance(isLoaded) {
  const core = useCore();
  const runStorageAction = useStorageAction();

  useEffect(() => {
    // After a failed read, the next change or launch tries again.
    const cleanDrafts = () => Promise.allSettled([removeObsoleteDrafts(core)]);
    cleanDrafts().then(() => runStorageAction(() => recoverBreathingRun(core)));
    return core.records.subscribe(
      ({ collection, records }) => collection === 'sessions' && records.some(isClosed) && cleanDrafts(),
    );
  }, [core, runStorageAction]);

  // The time zone and the notification permission can change while the app is away.
  useEffect(() => {
    if (!isLoaded) return undefined;
    core.reminders.rescheduleAll();
    return core.services.appState.subscribe((state) => state === 'active' && core.reminders.rescheduleAll());
  }, [core, isLoaded]);
}
