import { ApiError } from '../api/ApiError';

/**
 * A refusal that needs no server. `code` is `invalid_length`, `invalid_checksum`, `too_many_codes`,
 * `sync_group_deleted` or `cancelled`.
 */
export class SyncError extends Error {
  constructor(code) {
    super(`Sync failed with code ${code}`);
    this.name = 'SyncError';
    this.code = code;
  }
}

export function throwIfCancelled(signal) {
  if (signal.aborted) throw new SyncError('cancelled');
}

/** Returns the `code` of an `ApiError` or a `SyncError`. Any other error comes from the device's storage. */
export function getErrorCode(error) {
  return error instanceof ApiError || error instanceof SyncError ? error.code : 'storage';
}
