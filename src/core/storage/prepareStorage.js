import { BILLING_STORAGE_KEY } from '../billing/plans';
import { forgetSyncCodes, queueCloudDeletion } from '../sync/credentials';
import { SECURE_KEYS } from './secureKeys';

const SCHEMA_VERSION = 1;
const SCHEMA_VERSION_KEY = 'schemaVersion';
const DELETION_MARKER_KEY = 'deletionInProgress';

/** Sync clears its own key, as it must keep the secrets of cloud copies that await deletion. */
function removeSecureItems(secureStorage) {
  const keys = Object.values(SECURE_KEYS).filter((key) => key !== SECURE_KEYS.syncCredentials);
  return Promise.all(keys.map((key) => secureStorage.removeItem(key)));
}

/** Makes the next launch finish the deletion. A full disk can refuse this, and must not prevent the deletion. */
export async function markDeletionStarted(storage) {
  await Promise.allSettled([storage.setItem(DELETION_MARKER_KEY, 'true')]);
}

/** Attempts every removal, so that one failure leaves no other data behind, and then throws the first error. */
async function eraseOutsideStorage({ secureStorage, notifications, fileCache }) {
  const results = await Promise.allSettled([
    queueCloudDeletion(secureStorage),
    removeSecureItems(secureStorage),
    notifications.cancelAll(),
    fileCache.clear(),
  ]);
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

/** Removes everything but Billing's state. Safe to run again after an interruption. */
export async function eraseDevice(services) {
  const { storage } = services;
  await markDeletionStarted(storage);
  // Without the marker, a launch on cleared storage would forget the secrets. A failure is retried below.
  await Promise.allSettled([queueCloudDeletion(services.secureStorage)]);
  // The records go first: they must not outlive the lock that protects them.
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key !== BILLING_STORAGE_KEY && key !== DELETION_MARKER_KEY));
  // A disk that was full has room for the marker now.
  await markDeletionStarted(storage);
  await eraseOutsideStorage(services);
  await storage.multiRemove([DELETION_MARKER_KEY]);
}

export async function isDeletionPending(storage) {
  return (await storage.getItem(DELETION_MARKER_KEY)) !== null;
}

/** Runs before anything else reads storage: finishes an interrupted deletion and checks the schema version. */
export async function prepareStorage(services) {
  const { storage, secureStorage } = services;
  const values = new Map(await storage.multiGet([DELETION_MARKER_KEY, SCHEMA_VERSION_KEY]));
  const wasDeletionInterrupted = Boolean(values.get(DELETION_MARKER_KEY));
  const storedVersion = values.get(SCHEMA_VERSION_KEY);

  if (wasDeletionInterrupted) await eraseDevice(services);
  if (wasDeletionInterrupted || !storedVersion) {
    // On iOS, SecureStore values survive an uninstall.
    await Promise.all([removeSecureItems(secureStorage), forgetSyncCodes(secureStorage)]);
    await storage.setItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
  } else if (Number(storedVersion) > SCHEMA_VERSION) {
    throw new Error(`Stored schemaVersion ${storedVersion} is newer than the supported ${SCHEMA_VERSION}`);
  }
}
