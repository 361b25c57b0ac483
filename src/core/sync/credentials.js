import { SECURE_KEYS } from '../storage/secureKeys';
import { parseJsonObject } from '../utilities/parseJson';
import { SyncError } from './SyncError';

/**
 * The single SecureStore value of sync. This module is on the launch path and imports no cryptography.
 *
 * @typedef {object} Credentials
 * @property {{code: string, secret: string, fingerprint: string, isCreated: boolean} | null} group
 * @property {string[]} previousSecrets Secrets of replaced codes whose groups may still exist.
 * @property {string[]} pendingDeletionSecrets
 */

/** @type {Credentials} */
const EMPTY_CREDENTIALS = { group: null, previousSecrets: [], pendingDeletionSecrets: [] };

/** A secret takes 47 bytes of JSON, and a SecureStore value must stay under 2 KB. */
export const MAX_SECRET_COUNT = 38;

export function listSecrets({ group, previousSecrets, pendingDeletionSecrets }) {
  return [...pendingDeletionSecrets, ...previousSecrets, ...(group ? [group.secret] : [])];
}

/** Throws when a 410 or 404 removed the group between a tap and the execution of its command. */
export function requireGroup({ group }) {
  if (!group) throw new SyncError('sync_group_deleted');
  return group;
}

/** Rejects when the read fails, so that no caller overwrites secrets that it could not read. */
export async function readCredentials(secureStorage) {
  const json = await secureStorage.getItem(SECURE_KEYS.syncCredentials);
  return { ...EMPTY_CREDENTIALS, ...parseJsonObject(json) };
}

/** Omits empty fields, and removes the value when `credentials` holds no secret. */
export function writeCredentials(secureStorage, credentials) {
  const entries = Object.entries(credentials).filter(([, value]) => value !== null && value.length !== 0);
  if (entries.length === 0) return secureStorage.removeItem(SECURE_KEYS.syncCredentials);
  return secureStorage.setItem(SECURE_KEYS.syncCredentials, JSON.stringify(Object.fromEntries(entries)));
}

export function removeSecrets({ group, previousSecrets, pendingDeletionSecrets }, secrets) {
  const isRetained = (secret) => !secrets.includes(secret);
  return {
    group: group && isRetained(group.secret) ? group : null,
    previousSecrets: previousSecrets.filter(isRetained),
    pendingDeletionSecrets: pendingDeletionSecrets.filter(isRetained),
  };
}

export function markForDeletion(credentials, secrets) {
  const remaining = removeSecrets(credentials, secrets);
  return { ...remaining, pendingDeletionSecrets: [...remaining.pendingDeletionSecrets, ...secrets] };
}

/** Makes `group` (or null) current, and moves the replaced group's secret to `previousSecrets`. */
export function replaceGroup(credentials, group) {
  const remaining = removeSecrets(credentials, group ? [group.secret] : []);
  const replacedSecrets = remaining.group ? [remaining.group.secret] : [];
  return { ...remaining, group, previousSecrets: [...remaining.previousSecrets, ...replacedSecrets] };
}

/** For "Delete all data": keeps nothing but every known secret, as a pending deletion. Idempotent. */
export async function queueCloudDeletion(secureStorage) {
  const credentials = await readCredentials(secureStorage);
  const secrets = listSecrets(credentials);
  if (secrets.length > 0) await writeCredentials(secureStorage, markForDeletion(credentials, secrets));
}

/** For a first launch: keeps only the pending deletions. Other cloud copies remain restorable by code. */
export async function forgetSyncCodes(secureStorage) {
  const { pendingDeletionSecrets } = await readCredentials(secureStorage);
  await writeCredentials(secureStorage, { ...EMPTY_CREDENTIALS, pendingDeletionSecrets });
}
