import { v4 as createUuid } from 'uuid';
import { createEmitter } from '../utilities/createEmitter';
import { createTaskQueue } from '../utilities/createTaskQueue';
import { COLLECTION_NAMES, COLLECTIONS } from './collections';
import { getNextUpdatedAt, shouldAcceptRemote } from './conflicts';
import { createSummaryIndex } from './createSummaryIndex';
import { readRecords } from './readRecords';
import { getRecordKey, getUploadKey, listStoredIds } from './storageKeys';

export const createRecordId = () => createUuid();

/** `code` is `deleted` (the id has a tombstone or was never stored) or `unreadable`. */
export class RecordError extends Error {
  constructor(code, collection, id) {
    super(`Record ${collection}/${id} is ${code}`);
    this.name = 'RecordError';
    this.code = code;
  }
}

const createIdMap = (records) => new Map(records.map((record) => [record.id, record]));

/**
 * Stores the records of every collection, one key a record.
 * Subscribers receive `{collection, records, origin}`; `records` includes tombstones and `origin` is
 * `local` or `remote`.
 */
export function createRecordRepository({ storage, getNowMs = () => Date.now() }) {
  const enqueue = createTaskQueue();
  const changeEmitter = createEmitter();
  const indexes = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, createSummaryIndex(storage, name)]),
  );

  async function writeChanges(collection, changes, origin) {
    const records = changes.map((change) => change.record);
    if (records.length === 0) return records;
    const index = indexes[collection];
    await index.markDirty(changes);
    if (origin === 'local')
      await storage.multiSet(records.map(({ id }) => [getUploadKey(collection, id), '1']));
    await storage.multiSet(
      records.map((record) => [getRecordKey(collection, record.id), JSON.stringify(record)]),
    );
    index.applyChanges(records);
    // A deletion compacts at once, since the stored partition still holds the record's preview.
    // A failed compaction loses nothing: its ids stay dirty until the next one.
    if (index.needsCompaction() || records.some((record) => record.deleted)) {
      Promise.allSettled([enqueue(index.compact)]);
    }
    changeEmitter.emit({ collection, records, origin });
    return records;
  }

  /** Reads the records that are about to be replaced. Refuses to replace what it cannot read. */
  async function readReplaceableRecords(collection, ids) {
    const { records, unreadableIds } = await readRecords(storage, collection, ids);
    if (unreadableIds.length > 0) throw new RecordError('unreadable', collection, unreadableIds[0]);
    const tombstone = records.find((record) => record.deleted);
    if (tombstone) throw new RecordError('deleted', collection, tombstone.id);
    return createIdMap(records);
  }

  function createChange(collection, fields, previousRecord) {
    const { dateField } = COLLECTIONS[collection];
    const nowMs = getNowMs();
    const record = {
      ...fields,
      id: fields.id ?? createRecordId(),
      [dateField]: previousRecord?.[dateField] ?? new Date(fields[dateField] ?? nowMs).toISOString(),
      updatedAt: getNextUpdatedAt(previousRecord, nowMs),
    };
    return { record, previousRecord };
  }

  const saveMany = (collection, fieldsList) =>
    enqueue(async () => {
      const ids = fieldsList.map((fields) => fields.id).filter(Boolean);
      const previousRecords = await readReplaceableRecords(collection, ids);
      const changes = fieldsList.map((fields) =>
        createChange(collection, fields, previousRecords.get(fields.id)),
      );
      return writeChanges(collection, changes, 'local');
    });

  const removeMany = (collection, ids) =>
    enqueue(async () => {
      const { records, unreadableIds } = await readRecords(storage, collection, ids);
      const previousRecords = createIdMap(records);
      const changes = ids
        .filter((id) => !previousRecords.get(id)?.deleted)
        .map((id) => {
          const previousRecord = previousRecords.get(id);
          const updatedAt = getNextUpdatedAt(previousRecord, getNowMs());
          return { record: { id, updatedAt, deleted: true }, previousRecord };
        });
      await writeChanges(collection, changes, 'local');
      // The partition of an unreadable record is unknown.
      if (unreadableIds.length > 0) await indexes[collection].rebuild();
    });

  const readStored = (collection, ids) => enqueue(() => readRecords(storage, collection, ids));
  const loadSummaries = (collection, minimumCount) => enqueue(() => indexes[collection].load(minimumCount));

  return {
    subscribe: changeEmitter.subscribe,

    /** Creates or replaces a record. Fills in a missing `id` and date, and stamps `updatedAt`. */
    save: async (collection, fields) => (await saveMany(collection, [fields]))[0],
    saveMany,

    /** Merges `changes`, or the result of `changes(record)`, into an existing record. */
    update: (collection, id, changes) =>
      enqueue(async () => {
        const previousRecord = (await readReplaceableRecords(collection, [id])).get(id);
        if (!previousRecord) throw new RecordError('deleted', collection, id);
        const fields = {
          ...previousRecord,
          ...(typeof changes === 'function' ? changes(previousRecord) : changes),
        };
        return (
          await writeChanges(collection, [createChange(collection, fields, previousRecord)], 'local')
        )[0];
      }),

    /** Replaces a record with a tombstone, which is final. To undo, save the content under a new id. */
    remove: (collection, id) => removeMany(collection, [id]),
    removeMany,

    /** Returns the record, or null when it is absent or deleted. */
    async get(collection, id) {
      const { records, unreadableIds } = await readStored(collection, [id]);
      if (unreadableIds.length > 0) throw new RecordError('unreadable', collection, id);
      return records.find((record) => !record.deleted) ?? null;
    },

    /** Returns the readable records among `ids`, in that order. */
    async getMany(collection, ids) {
      return (await readStored(collection, ids)).records.filter((record) => !record.deleted);
    },

    getSummaryStore: (collection) => indexes[collection].store,
    loadSummaries,

    /** Returns every summary of `collection`, newest first. */
    async listSummaries(collection) {
      await loadSummaries(collection, Infinity);
      return indexes[collection].store.getState().summaries;
    },

    /** The operations that sync needs. These see tombstones. */
    replication: {
      readStored,

      /** Returns `{collection, id}` for the whole upload queue, from one scan of the keys. */
      listUploads: () =>
        enqueue(async () => {
          const keys = await storage.getAllKeys();
          return COLLECTION_NAMES.flatMap((collection) => {
            const prefix = getUploadKey(collection, '');
            const uploadKeys = keys.filter((key) => key.startsWith(prefix));
            return uploadKeys.map((key) => ({ collection, id: key.slice(prefix.length) }));
          });
        }),

      queueAll: (collection) =>
        enqueue(async () => {
          const ids = await listStoredIds(storage, getRecordKey, collection);
          if (ids.length > 0) await storage.multiSet(ids.map((id) => [getUploadKey(collection, id), '1']));
        }),

      /** Removes `id` from the upload queue, unless the record no longer has the uploaded `updatedAt`. */
      dequeue: (collection, id, updatedAt) =>
        enqueue(async () => {
          const [record] = (await readRecords(storage, collection, [id])).records;
          if (record?.updatedAt === updatedAt) await storage.multiRemove([getUploadKey(collection, id)]);
        }),

      /** Stores and returns the `remoteRecords` that win against their local versions, and dequeues them. */
      applyRemote: (collection, remoteRecords) =>
        enqueue(async () => {
          const ids = remoteRecords.map((record) => record.id);
          const { records, unreadableIds } = await readRecords(storage, collection, ids);
          const localRecords = createIdMap(records);
          const acceptedChanges = remoteRecords
            .map((record) => ({ record, previousRecord: localRecords.get(record.id) }))
            .filter(({ record, previousRecord }) => shouldAcceptRemote(previousRecord, record));
          const changes = acceptedChanges.filter(
            ({ record, previousRecord }) => JSON.stringify(record) !== JSON.stringify(previousRecord),
          );
          const storedRecords = await writeChanges(collection, changes, 'remote');
          const uploadKeys = acceptedChanges.map(({ record }) => getUploadKey(collection, record.id));
          if (uploadKeys.length > 0) await storage.multiRemove(uploadKeys);
          if (unreadableIds.length > 0) await indexes[collection].rebuild();
          return storedRecords;
        }),
    },
  };
}
