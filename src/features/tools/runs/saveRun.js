import { getNewDraftKey } from '../draftKeys';
import { createRunRecord } from './run';

/** Stores the record of `run`. An existing one is kept, since it can hold a later rating. */
export async function saveRun({ records }, run) {
  const storedRecord = await records.get('sessions', run.id);
  if (!storedRecord) await records.save('sessions', createRunRecord(run, Date.now()));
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
