import { SECURE_KEYS } from '../storage/secureKeys';
import { createTaskQueue } from '../utilities/createTaskQueue';
import { createGroupClient } from './createGroupClient';
import { createSyncStore } from './createSyncStore';
import { listSecrets, markForDeletion, removeSecrets, replaceGroup, requireGroup } from './credentials';
import { getErrorCode, SyncError, throwIfCancelled } from './SyncError';

// These two modules import the cryptography, which a launch with sync off never evaluates.
const loadSyncCodeModule = () => require('./syncCode');
const openGroup = (options) => require('./openGroup').openGroup(options);

const MISSING_GROUP_CODES = ['sync_group_deleted', 'sync_group_not_found'];

function generateGroup() {
  const { createSyncCode, deriveGroup } = loadSyncCodeModule();
  return { ...deriveGroup(createSyncCode()), isCreated: false };
}

/**
 * The sync protocol, without timers: `createSync` decides when `runSync` is called.
 * Runs and commands execute one at a time, and a command first cancels the runs ahead of it.
 */
export function createSyncEngine({ services, api, records, settings, subscription, yieldToUi }) {
  const store = createSyncStore(services);
  const { status, getCredentials, saveCredentials } = store;
  const enqueue = createTaskQueue();
  let runController = new AbortController();

  function enqueueTask(task) {
    const { signal } = runController;
    return enqueue(async () => {
      await store.load();
      return task(signal);
    });
  }

  function cancelRuns() {
    runController.abort();
    runController = new AbortController();
  }

  function runCommand(task) {
    cancelRuns();
    return enqueueTask(async (signal) => {
      const result = await task(signal);
      status.setState({ errorCode: null });
      return result;
    });
  }

  async function setEnabled(syncEnabled) {
    if (syncEnabled) await store.updateCheckpoint({ stopReason: null });
    settings.update({ syncEnabled });
    await settings.flush();
  }

  async function enableGroup(group) {
    await saveCredentials(replaceGroup(getCredentials(), group));
    await setEnabled(true);
    return group.code;
  }

  function markGroupForDeletion() {
    const credentials = getCredentials();
    return markForDeletion(credentials, credentials.group ? [credentials.group.secret] : []);
  }

  async function refreshQueuedCount() {
    if (!settings.get().syncEnabled) return;
    const uploads = await records.replication.listUploads();
    status.setState({ queuedCount: uploads.length });
  }

  /** The code is forgotten last: if the process is killed earlier, the next request fails the same way. */
  async function stopForMissingGroup(stopReason) {
    await store.updateCheckpoint({ stopReason });
    await setEnabled(false);
    const credentials = getCredentials();
    // Only a deletion is final. A group that is not found could return with a database restore.
    await saveCredentials(
      stopReason === 'sync_group_deleted'
        ? removeSecrets(credentials, [credentials.group.secret])
        : replaceGroup(credentials, null),
    );
  }

  async function runTransfer(signal, transfer) {
    throwIfCancelled(signal);
    const group = requireGroup(getCredentials());
    status.setState({ isRunning: true });
    try {
      await transfer(await openGroup({ group, api, store, records, signal, yieldToUi }));
    } catch (error) {
      if (MISSING_GROUP_CODES.includes(error.code)) await stopForMissingGroup(error.code);
      throw error;
    } finally {
      await refreshQueuedCount().finally(() => status.setState({ isRunning: false, progress: null }));
    }
  }

  async function deletePendingGroups(signal) {
    for (const secret of getCredentials().pendingDeletionSecrets) {
      await createGroupClient(api, secret, signal).deleteGroup();
      const credentials = removeSecrets(getCredentials(), [secret]);
      // After "Delete all data" the token was registered only for this call. It is removed before the
      // secret, so that no interruption leaves it behind.
      if (listSecrets(credentials).length === 0) {
        await services.secureStorage.removeItem(SECURE_KEYS.deviceToken);
      }
      await saveCredentials(credentials);
    }
  }

  async function synchronize(signal) {
    if (settings.get().syncEnabled && !getCredentials().group) await setEnabled(false);
    await deletePendingGroups(signal);
    if (!settings.get().syncEnabled || !subscription.isPremium()) return;
    await runTransfer(signal, async (group) => {
      // Pulling first takes the records that the server already has out of the upload queue.
      await group.pullRecords();
      await group.pushRecords();
      await store.updateCheckpoint({ lastSyncedAt: new Date().toISOString() });
    });
  }

  async function loadCredentials() {
    await store.load();
    return getCredentials();
  }

  return {
    status,

    /** Sends the pending deletions and then, if sync is on, pulls and pushes. */
    async runSync() {
      try {
        await enqueueTask(synchronize);
        status.setState({ errorCode: null });
      } catch (error) {
        if (MISSING_GROUP_CODES.includes(error.code)) return status.setState({ errorCode: null });
        if (error.code !== 'cancelled') status.setState({ errorCode: getErrorCode(error) });
        throw error;
      }
    },

    async loadStatus() {
      await store.load();
      await refreshQueuedCount();
    },

    hasCloudCopy: async () => listSecrets(await loadCredentials()).length > 0,
    getCode: async () => requireGroup(await loadCredentials()).code,

    async listDevices(signal) {
      const group = requireGroup(await loadCredentials());
      return createGroupClient(api, group.secret, signal).listDevices();
    },

    commands: {
      /** Resolves with the new code. Works offline, as the next run creates the group. */
      startGroup: () => runCommand(() => enableGroup(generateGroup())),

      /** `text` is a code as typed. Nothing changes unless the server has its group. */
      async joinGroup(text) {
        const { parseSyncCode, deriveGroup } = loadSyncCodeModule();
        const { code, errorCode } = parseSyncCode(text);
        if (errorCode) throw new SyncError(errorCode);
        const group = { ...deriveGroup(code), isCreated: true };
        await runCommand(async (signal) => {
          const isPendingDeletion = getCredentials().pendingDeletionSecrets.includes(group.secret);
          if (isPendingDeletion) throw new SyncError('sync_group_deleted');
          await createGroupClient(api, group.secret, signal).listDevices();
          await enableGroup(group);
        });
      },

      /** Resolves with the new code. One write replaces the code and queues the old group's deletion. */
      resetCode: () =>
        runCommand(async (signal) => {
          await runTransfer(signal, (group) => group.pullRecords());
          throwIfCancelled(signal);
          const group = generateGroup();
          await saveCredentials(replaceGroup(markGroupForDeletion(), group));
          return group.code;
        }),

      turnOn: () => runCommand(() => setEnabled(Boolean(getCredentials().group))),
      turnOff: () => runCommand(() => setEnabled(false)),

      deleteCloudCopy: () =>
        runCommand(async () => {
          await saveCredentials(markGroupForDeletion());
          await setEnabled(false);
        }),

      deletePreviousCopies: () =>
        runCommand(() =>
          saveCredentials(markForDeletion(getCredentials(), getCredentials().previousSecrets)),
        ),

      dismissStopNotice: () => runCommand(() => store.updateCheckpoint({ stopReason: null })),
    },
  };
}
