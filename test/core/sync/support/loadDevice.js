import { readCredentials } from '../../../../src/core/sync/credentials';
import { loadTestCore } from '../../../support/loadTestCore';

/** Loads a core with the options of `loadTestCore`, and adds accessors for sync tests. */
export async function loadDevice(options) {
  const { core, services } = await loadTestCore(options);
  const { sync, records, settings } = core;
  return {
    core,
    services,
    sync,
    records,
    isEnabled: () => settings.get().syncEnabled,
    getStatus: sync.status.getState,
    readCredentials: () => readCredentials(services.secureStorage),
    /** The first call may only join a run that began earlier. */
    async runSync() {
      await sync.syncNow();
      await sync.syncNow();
    },
  };
}

/** Returns a device that has started a group and uploaded `options.records`, with its `code` and `secret`. */
export async function loadFirstDevice(options) {
  const device = await loadDevice(options);
  const code = await device.sync.startGroup();
  const { secret } = (await device.readCredentials()).group;
  await device.runSync();
  return { ...device, code, secret };
}

export async function loadJoinedDevice(code, options) {
  const device = await loadDevice(options);
  await device.sync.joinGroup(code);
  await device.runSync();
  return device;
}

export const createRewrite = (original, fields) => ({
  original,
  score: 40,
  casual: 'Casual',
  professional: 'Professional',
  copied: 'none',
  ...fields,
});
