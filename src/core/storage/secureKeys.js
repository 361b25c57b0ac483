/**
 * Every SecureStore key. SecureStore cannot list its keys, so `guardServices` refuses any other key and
 * "Delete all data" clears these.
 */
export const SECURE_KEYS = {
  deviceToken: 'deviceToken',
  lock: 'lock',
  syncCredentials: 'syncCredentials',
};
