import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { ApiError } from '../../../../src/core/api/ApiError';
import { createRecordRepository } from '../../../../src/core/records/createRecordRepository';
import { loadSettings } from '../../../../src/core/settings/loadSettings';
import { eraseDevice, prepareStorage } from '../../../../src/core/storage/prepareStorage';
import { createSyncEngine } from '../../../../src/core/sync/createSyncEngine';

const STORAGE_METHODS = ['getItem', 'multiGet', 'getAllKeys', 'setItem', 'multiSet', 'multiRemove'];
const SECURE_STORAGE_METHODS = ['getItem', 'setItem', 'removeItem'];
const FAULT_PROBABILITY = 0.02;

// A shared promise would retain every killed process until the test file ends.
const suspendForever = () => new Promise(() => {});

/**
 * A device that runs the real repository and engine. `launch` kills its previous process, which then
 * stops at its next storage call or request. `world` is `{random, server, nowMs, hasFaults}`.
 */
export function createSimulatedDevice(world, token) {
  const { random, server } = world;
  const services = createFakeServices();
  let currentProcessId = 0;

  /** Runs `operation` after a random delay. Its result never reaches a killed process. */
  async function runInProcess(processId, maxDelay, operation) {
    await random.skipMicrotasks(maxDelay);
    if (processId !== currentProcessId) return suspendForever();
    const result = await operation();
    await random.skipMicrotasks(maxDelay);
    return processId === currentProcessId ? result : suspendForever();
  }

  const bindService = (processId, service, methodNames) =>
    Object.fromEntries(
      methodNames.map((name) => [
        name,
        (...parameters) => runInProcess(processId, 4, () => service[name](...parameters)),
      ]),
    );

  function injectNetworkFault() {
    if (world.hasFaults && random.getBoolean(FAULT_PROBABILITY)) throw new ApiError('offline');
  }

  async function sendRequest(processId, method, { params, body, signal }) {
    if (signal.aborted) throw new ApiError('cancelled');
    injectNetworkFault();
    const secret = params.header['Sync-Secret'];
    const result = await runInProcess(processId, 20, () => {
      // A lone GET /sync only checks a code that is being entered.
      if (method !== 'get' || params.path) device.usedSecrets.add(secret);
      return server.handleRequest({ method, secret, token, body, ...params.path, ...params.query });
    });
    // The server has applied the request, but its response is lost.
    injectNetworkFault();
    if (signal.aborted) throw new ApiError('cancelled');
    if (result.status >= 400) throw new ApiError(result.body.code, { status: result.status });
    return result.body;
  }

  const device = {
    services,
    clockOffsetMs: 0,
    usedSecrets: new Set(),
    /** `{records, engine, settings}`, or null while the device launches. */
    process: null,

    async launch({ shouldErase = false } = {}) {
      currentProcessId += 1;
      const processId = currentProcessId;
      device.process = null;
      const boundServices = {
        ...services,
        storage: bindService(processId, services.storage, STORAGE_METHODS),
        secureStorage: bindService(processId, services.secureStorage, SECURE_STORAGE_METHODS),
      };
      if (shouldErase) await eraseDevice(boundServices);
      await prepareStorage(boundServices);
      const settings = await loadSettings(boundServices);
      if (processId !== currentProcessId) return;
      const records = createRecordRepository({
        storage: boundServices.storage,
        getNowMs: () => world.nowMs + device.clockOffsetMs,
      });
      const engine = createSyncEngine({
        services: boundServices,
        api: { request: (method, _path, options) => sendRequest(processId, method, options) },
        records,
        settings,
        subscription: { isPremium: () => true },
        yieldToUi: () => random.skipMicrotasks(3),
      });
      device.process = { records, engine, settings, activeCommandCount: 0, commandCount: 0 };
    },

    getGroup: () => JSON.parse(services.secureStorage.entries.get('syncCredentials') ?? '{}').group,

    /** Returns a map from id to the stored record or tombstone, with its `collection`. */
    getStoredRecords() {
      const entries = [...services.storage.entries].filter(([key]) => key.startsWith('record:'));
      const records = entries.map(([key, json]) => ({ collection: key.split(':')[1], ...JSON.parse(json) }));
      return new Map(records.map((record) => [record.id, record]));
    },
  };
  return device;
}
