import { getNewDraftKey } from '../draftKeys';
import { createRunRecord, getElapsedSec, hasEnded, isExpired } from './run';

/** Stores the record of `run`, unless its id has a record, which can hold a later rating, or a tombstone. */
async function saveRun({ records }, run) {
  const stored = await records.replication.readStored('sessions', [run.id]);
  if (stored.records.length === 0) await records.save('sessions', createRunRecord(run, Date.now()));
}

/** Saves `run`, then removes its draft. */
export async function completeRun(core, run) {
  await saveRun(core, run);
  const draftKey = getNewDraftKey(run.session.kind);
  if (core.drafts.get(draftKey)?.id === run.id) core.drafts.remove(draftKey);
}

/** Saves the breathing run that ended with its screen or its process, from its last checkpoint. */
export async function recoverBreathingRun(core) {
  const checkpoint = core.drafts.get(getNewDraftKey('breathing'));
  if (checkpoint) await completeRun(core, checkpoint);
}

/** Saves the timed run if it has ended. Its draft stays until it expires, for the rating afterwards. */
export async function saveEndedTimedRun(core) {
  const run = core.drafts.get(getNewDraftKey('timed'));
  if (!run || !hasEnded(run, getElapsedSec(run, Date.now()))) return;
  await (isExpired(run, Date.now()) ? completeRun(core, run) : saveRun(core, run));
}
