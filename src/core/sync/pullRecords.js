import { COLLECTION_NAMES } from '../records/collections';
import { updateReportedIds } from './createSyncStore';
import { decryptRecord } from './recordCipher';
import { throwIfCancelled } from './SyncError';

// Bounds how long one write holds the repository's task queue, which the screens share.
const STORE_BATCH_SIZE = 50;

const listIds = (records) => records.map((record) => record.id);

async function storeEnvelopes({ records, store, key, signal, yieldToUi }, collection, envelopes) {
  const remoteRecords = [];
  const failedIds = [];
  for (const envelope of envelopes) {
    await yieldToUi();
    const record = decryptRecord(key, collection, envelope);
    if (record) remoteRecords.push(record);
    else failedIds.push(envelope.id);
  }
  throwIfCancelled(signal);
  const storedRecords = await records.replication.applyRemote(collection, remoteRecords);
  const { undecryptableIds, rejectedIds } = store.getCheckpoint();
  await store.updateCheckpoint({
    undecryptableIds: updateReportedIds(undecryptableIds, {
      succeededIds: listIds(remoteRecords),
      failedIds,
    }),
    rejectedIds: updateReportedIds(rejectedIds, { succeededIds: listIds(storedRecords) }),
  });
}

async function pullCollection(context, collection, onStored) {
  const { client, store } = context;
  let page;
  do {
    const { cursors } = store.getCheckpoint();
    page = await client.getPage(collection, cursors[collection]);
    for (let offset = 0; offset < page.records.length; offset += STORE_BATCH_SIZE) {
      const envelopes = page.records.slice(offset, offset + STORE_BATCH_SIZE);
      await storeEnvelopes(context, collection, envelopes);
      onStored(envelopes.length);
    }
    await store.updateCheckpoint({ cursors: { ...cursors, [collection]: page.cursor } });
  } while (page.hasMore);
}

/** Deletes the figures and snapshots of tombstoned maps. An absent map may still arrive. */
async function removeOrphanedMapChildren(records) {
  const children = (await records.listSummaries('maps')).filter((summary) => summary.mapId);
  const mapIds = [...new Set(children.map((child) => child.mapId))];
  const { records: maps } = await records.replication.readStored('maps', mapIds);
  const deletedMapIds = new Set(maps.filter((map) => map.deleted).map((map) => map.id));
  const orphanIds = children.filter((child) => deletedMapIds.has(child.mapId)).map((child) => child.id);
  await records.removeMany('maps', orphanIds);
}

/** @param {import('./openGroup').GroupContext} context */
export async function pullRecords(context) {
  let count = 0;
  for (const collection of COLLECTION_NAMES) {
    await pullCollection(context, collection, (storedCount) => {
      count += storedCount;
      context.store.status.setState({ progress: { phase: 'download', count } });
    });
  }
  await removeOrphanedMapChildren(context.records);
}
