import { parseJsonObject } from '../utilities/parseJson';
import { getRecordKey } from './storageKeys';

/**
 * Reads records and tombstones. An id that was never stored is in neither result.
 * @returns {Promise<{records: object[], unreadableIds: string[]}>}
 */
export async function readRecords(storage, collection, ids) {
  if (ids.length === 0) return { records: [], unreadableIds: [] };
  const values = new Map(await storage.multiGet(ids.map((id) => getRecordKey(collection, id))));
  const records = [];
  const unreadableIds = [];
  for (const id of ids) {
    const json = values.get(getRecordKey(collection, id)) ?? null;
    if (json === null) continue;
    const record = parseJsonObject(json);
    if (record?.id === id && typeof record.updatedAt === 'string') records.push(record);
    else unreadableIds.push(id);
  }
  return { records, unreadableIds };
}
