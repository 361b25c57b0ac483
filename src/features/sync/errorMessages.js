const SPECIFIC_ERROR_CODES = [
  'offline',
  'storage',
  'rate_limited',
  'daily_limit_reached',
  'sync_group_full',
  'sync_group_not_found',
  'sync_group_deleted',
  'invalid_length',
  'invalid_checksum',
  'too_many_codes',
];

/** Returns the translation key for a result of `getErrorCode`. */
export function getErrorKey(errorCode) {
  return `sync.errors.${SPECIFIC_ERROR_CODES.includes(errorCode) ? errorCode : 'server'}`;
}
