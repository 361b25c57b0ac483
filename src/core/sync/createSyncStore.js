import { createStore } from 'zustand/vanilla';
import { parseJsonObject } from '../utilities/parseJson';
import { listSecrets, MAX_SECRET_COUNT, readCredentials, writeCredentials } from './credentials';
import { SyncError } from './SyncError';

const CHECKPOINT_KEY = 'syncCheckpoint';
const MAX_REPORTED_COUNT = 100;

/** The replication state of the group with `fingerprint`. It holds no secret and no record content. */
export const EMPTY_CHECKPOINT = {
  fingerprint: null,
  formatVersion: null,
  cursors: {},
  lastSyncedAt: null,
  undecryptableIds: [],
  rejectedIds: [],
  stopReason: null,
};

const INITIAL_STATUS = {
  isLoaded: false,
  hasCode: false,
  /** Null until the group exists on the server. */
  fingerprint: null,
  hasPreviousCopies: false,
  isDeletionPending: false,
  /** The error code that turned sync off, until the user has answered the notice. */
  stopReason: null,
  lastSyncedAt: null,
  undecryptableCount: 0,
  rejectedCount: 0,
  queuedCount: 0,
  isRunning: false,
  /** `{phase: 'download', count}` or `{phase: 'upload', count, total}` during a run. */
  progress: null,
  errorCode: null,
};

/** Returns `reportedIds` without `succeededIds` and with `failedIds`, bounded in length. */
export function updateReportedIds(reportedIds, { succeededIds = [], failedIds = [] }) {
  const retainedIds = reportedIds.filter((id) => !succeededIds.includes(id));
  return [...new Set([...retainedIds, ...failedIds])].slice(-MAX_REPORTED_COUNT);
}

/**
 * Holds the credentials and the checkpoint, and derives the secret-free `status` that screens follow.
 * Await `load` before any other method. A value changes in memory only after its write has succeeded.
 */
export function createSyncStore({ storage, secureStorage }) {
  const status = createStore(() => INITIAL_STATUS);
  let credentials;
  let checkpoint;
  let loadPromise = null;

  function publishStatus() {
    const { group, previousSecrets, pendingDeletionSecrets } = credentials;
    const current = group?.fingerprint === checkpoint.fingerprint ? checkpoint : EMPTY_CHECKPOINT;
    status.setState({
      isLoaded: true,
      hasCode: Boolean(group),
      fingerprint: group?.isCreated ? group.fingerprint : null,
      hasPreviousCopies: previousSecrets.length > 0,
      isDeletionPending: pendingDeletionSecrets.length > 0,
      stopReason: checkpoint.stopReason,
      lastSyncedAt: current.lastSyncedAt,
      undecryptableCount: current.undecryptableIds.length,
      rejectedCount: current.rejectedIds.length,
    });
  }

  async function readValues() {
    credentials = await readCredentials(secureStorage);
    checkpoint = { ...EMPTY_CHECKPOINT, ...parseJsonObject(await storage.getItem(CHECKPOINT_KEY)) };
    publishStatus();
  }

  return {
    status,
    getCredentials: () => credentials,
    getCheckpoint: () => checkpoint,

    /** Reads both values once. After a failed read, the next call reads again. */
    load() {
      loadPromise ??= readValues().catch((error) => {
        loadPromise = null;
        throw error;
      });
      return loadPromise;
    },

    async saveCredentials(nextCredentials) {
      if (listSecrets(nextCredentials).length > MAX_SECRET_COUNT) throw new SyncError('too_many_codes');
      await writeCredentials(secureStorage, nextCredentials);
      credentials = nextCredentials;
      publishStatus();
    },

    async updateCheckpoint(changes) {
      const nextCheckpoint = { ...checkpoint, ...changes };
      const json = JSON.stringify(nextCheckpoint);
      if (json === JSON.stringify(checkpoint)) return;
      await storage.setItem(CHECKPOINT_KEY, json);
      checkpoint = nextCheckpoint;
      publishStatus();
    },
  };
}
