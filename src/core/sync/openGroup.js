import { COLLECTION_NAMES } from '../records/collections';
import { createGroupClient } from './createGroupClient';
import { EMPTY_CHECKPOINT } from './createSyncStore';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { FORMAT_VERSION } from './recordCipher';
import { deriveRecordKey } from './syncCode';

/**
 * @typedef {object} GroupContext
 * @property {ReturnType<typeof createGroupClient>} client
 * @property {Uint8Array} key
 * @property {ReturnType<typeof import('./createSyncStore').createSyncStore>} store
 * @property {ReturnType<typeof import('../records/createRecordRepository').createRecordRepository>} records
 * @property {AbortSignal} signal
 * @property {() => Promise<void>} yieldToUi
 */

/**
 * Starts replication from zero for another group, and for a new `FORMAT_VERSION`, which may decrypt
 * records that were skipped. The fingerprint is saved last, so an interrupted reset is repeated.
 */
async function resetStaleCheckpoint({ store, records }, fingerprint) {
  const checkpoint = store.getCheckpoint();
  if (checkpoint.fingerprint === fingerprint && checkpoint.formatVersion === FORMAT_VERSION) return;
  await store.updateCheckpoint(EMPTY_CHECKPOINT);
  for (const collection of COLLECTION_NAMES) await records.replication.queueAll(collection);
  await store.updateCheckpoint({ fingerprint, formatVersion: FORMAT_VERSION });
}

/** Prepares `group` on the device and on the server, and returns its two transfers. */
export async function openGroup({ group, api, store, records, signal, yieldToUi }) {
  const client = createGroupClient(api, group.secret, signal);
  const context = { client, key: deriveRecordKey(group.code), store, records, signal, yieldToUi };

  await resetStaleCheckpoint(context, group.fingerprint);
  if (!group.isCreated) {
    await client.createGroup();
    await store.saveCredentials({ ...store.getCredentials(), group: { ...group, isCreated: true } });
  }
  return { pullRecords: () => pullRecords(context), pushRecords: () => pushRecords(context) };
}
