import { COLLECTION_NAMES } from '../records/collections';

/** Returns `{collection, id}` for every record and tombstone that awaits upload. */
export async function listUploads(records) {
  const uploadLists = await Promise.all(
    COLLECTION_NAMES.map(async (collection) =>
      (await records.replication.listQueuedIds(collection)).map((id) => ({ collection, id })),
    ),
  );
  return uploadLists.flat();
}
