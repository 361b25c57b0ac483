/** Returns the `updatedAt` of a local edit: later than the previous version even if the clock went back. */
export function getNextUpdatedAt(previousRecord, nowMs) {
  const minimumMs = previousRecord ? Date.parse(previousRecord.updatedAt) + 1 : 0;
  return new Date(Math.max(nowMs, minimumMs)).toISOString();
}

/** A tombstone is final. Otherwise the last write wins, and the server's version wins a tie. */
export function shouldAcceptRemote(localRecord, remoteRecord) {
  if (!localRecord) return true;
  if (localRecord.deleted) return false;
  if (remoteRecord.deleted) return true;
  return Date.parse(remoteRecord.updatedAt) >= Date.parse(localRecord.updatedAt);
}
