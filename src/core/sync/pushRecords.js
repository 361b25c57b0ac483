import { createTaskQueue } from '../utilities/createTaskQueue';
import { updateReportedIds } from './createSyncStore';
import { encryptRecord } from './recordCipher';

export const UPLOAD_CONCURRENCY = 4;
const PERMANENT_ERROR_STATUSES = [400, 413];
const PROGRESS_INTERVAL = 10;

/** Runs `task` for each item. After a failure it starts no more, and rejects once the others have settled. */
async function runConcurrently(items, task) {
  const errors = [];
  let nextIndex = 0;
  async function runWorker() {
    while (nextIndex < items.length && errors.length === 0) {
      nextIndex += 1;
      await task(items[nextIndex - 1]).catch((error) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: UPLOAD_CONCURRENCY }, runWorker));
  if (errors.length > 0) throw errors[0];
}

/** Returns false when the server refuses `record` permanently. */
async function sendRecord({ client, key, yieldToUi }, collection, record) {
  await yieldToUi();
  try {
    await client.putRecord(collection, record.id, encryptRecord(key, collection, record));
    return true;
  } catch (error) {
    if (PERMANENT_ERROR_STATUSES.includes(error.status)) return false;
    throw error;
  }
}

/**
 * Uploads the queue. When the group is full, it uploads the remaining tombstones and then rejects.
 * @param {import('./openGroup').GroupContext} context
 */
export async function pushRecords(context) {
  const { records, store } = context;
  const uploads = await records.replication.listUploads();
  const enqueueReport = createTaskQueue();
  let groupFullError = null;
  let count = 0;

  const reportResult = (result) =>
    enqueueReport(() =>
      store.updateCheckpoint({ rejectedIds: updateReportedIds(store.getCheckpoint().rejectedIds, result) }),
    );

  function publishProgress() {
    const total = uploads.length;
    store.status.setState({ queuedCount: total - count, progress: { phase: 'upload', count, total } });
  }

  async function uploadRecord({ collection, id }) {
    const stored = await records.replication.readStored(collection, [id]);
    const [record] = stored.records;
    if (groupFullError && !record?.deleted) return;
    // An id has no record when the process was killed between queueing and writing it.
    const isAccepted = record
      ? await sendRecord(context, collection, record)
      : stored.unreadableIds.length === 0;
    await reportResult(isAccepted ? { succeededIds: [id] } : { failedIds: [id] });
    await records.replication.dequeue(collection, id, record?.updatedAt);
    count += 1;
    if (count % PROGRESS_INTERVAL === 0) publishProgress();
  }

  if (uploads.length > 0) publishProgress();
  await runConcurrently(uploads, (upload) =>
    uploadRecord(upload).catch((error) => {
      if (error.code !== 'sync_group_full') throw error;
      groupFullError = error;
    }),
  );
  if (groupFullError) throw groupFullError;
}
