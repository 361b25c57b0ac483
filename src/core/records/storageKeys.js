export const getRecordKey = (collection, id) => `record:${collection}:${id}`;
export const getUploadKey = (collection, id) => `upload:${collection}:${id}`;
export const getIndexHeadKey = (collection) => `index:${collection}`;
export const getPartitionKey = (collection, month) => `index:${collection}:${month}`;

/** Lists the ids that have a key made by `getKey` (`getRecordKey` or `getUploadKey`). */
export async function listStoredIds(storage, getKey, collection) {
  const prefix = getKey(collection, '');
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
