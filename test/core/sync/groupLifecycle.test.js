import { eraseDevice } from '../../../src/core/storage/prepareStorage';
import { createSyncCode } from '../../../src/core/sync/syncCode';
import { createErrorResult } from './support/createFakeSyncServer';
import { createRewrite, loadDevice, loadFirstDevice, loadJoinedDevice } from './support/loadDevice';
import { stubSyncServer } from './support/stubSyncServer';

const RECORDS = { rewrites: [createRewrite('Text', { id: 'a' })] };

let server;
beforeEach(() => {
  server = stubSyncServer();
});

async function restartDevice({ core, services }, { shouldErase = false } = {}) {
  await core.close();
  if (shouldErase) await eraseDevice(services);
  return loadDevice({ services });
}

test('makes no request and stores nothing while sync is off', async () => {
  const device = await loadDevice({ records: RECORDS });
  const storedKeys = await device.services.storage.getAllKeys();
  await device.runSync();
  expect([server.registrationCount, server.requests]).toEqual([0, []]);
  expect(await device.services.storage.getAllKeys()).toEqual(storedKeys);
  expect(await device.sync.hasCloudCopy()).toBe(false);
});

test('a failed SecureStore read overwrites nothing, and the next call reads again', async () => {
  const first = await loadFirstDevice();
  const device = await restartDevice(first);
  device.services.secureStorage.failReads(new Error('Keychain is locked'));
  await expect(device.sync.startGroup()).rejects.toThrow('Keychain is locked');
  await device.runSync();
  expect(device.isEnabled()).toBe(true);

  device.services.secureStorage.failReads(null);
  expect(await device.sync.getCode()).toBe(first.code);
});

test('joining an unknown group changes nothing', async () => {
  const device = await loadDevice({ records: RECORDS });
  await expect(device.sync.joinGroup(createSyncCode())).rejects.toMatchObject({
    code: 'sync_group_not_found',
  });
  expect([device.isEnabled(), await device.sync.hasCloudCopy(), server.groups.size]).toEqual([
    false,
    false,
    0,
  ]);
});

test('refuses a code whose deletion is pending', async () => {
  const first = await loadFirstDevice();
  server.interceptRequest = ({ method }) =>
    method === 'delete' ? createErrorResult(503, 'unavailable') : undefined;
  await first.sync.deleteCloudCopy();
  await expect(first.sync.joinGroup(first.code)).rejects.toMatchObject({ code: 'sync_group_deleted' });
});

test('pauses without premium, but still deletes the cloud copy', async () => {
  const first = await loadFirstDevice();
  await first.services.billing.expire();
  server.requests.length = 0;
  await first.runSync();
  await first.sync.deleteCloudCopy();
  await first.runSync();
  expect(server.requests).toMatchObject([{ method: 'delete', secret: first.secret }]);
});

test('a reset moves records that only the old group had to the new one', async () => {
  const first = await loadFirstDevice();
  await loadJoinedDevice(first.code, { records: RECORDS });
  const code = await first.sync.resetCode();
  await first.runSync();
  const replacement = await loadJoinedDevice(code);
  expect(await replacement.records.get('rewrites', 'a')).toMatchObject({ original: 'Text' });
  expect(server.deletedSecrets).toEqual(new Set([first.secret]));
});

test('a reset keeps the code when the pull fails', async () => {
  const first = await loadFirstDevice();
  first.services.network.setOnline(false);
  await expect(first.sync.resetCode()).rejects.toMatchObject({ code: 'offline' });
  expect(await first.readCredentials()).toMatchObject({
    group: { code: first.code },
    pendingDeletionSecrets: [],
  });
});

test('a 410 turns sync off, keeps local data, and is remembered until it is dismissed', async () => {
  const first = await loadFirstDevice({ records: RECORDS });
  server.handleRequest({ method: 'delete', secret: first.secret });
  await first.runSync();

  const device = await restartDevice(first);
  await device.runSync();
  expect(device.isEnabled()).toBe(false);
  expect(device.getStatus()).toMatchObject({ stopReason: 'sync_group_deleted', hasCode: false });
  expect(await device.records.get('rewrites', 'a')).not.toBeNull();
  await device.sync.dismissStopNotice();
  expect(device.getStatus().stopReason).toBeNull();
});

test('a reset that follows a 410 creates no code', async () => {
  const first = await loadFirstDevice();
  server.handleRequest({ method: 'delete', secret: first.secret });
  await first.runSync();
  await expect(first.sync.resetCode()).rejects.toMatchObject({ code: 'sync_group_deleted' });
  expect(await first.sync.hasCloudCopy()).toBe(false);
});

test('a 404 stops sync instead of recreating the group under stale cursors', async () => {
  const first = await loadFirstDevice();
  server.groups.clear();
  await first.runSync();
  expect([first.getStatus().stopReason, server.groups.size]).toEqual(['sync_group_not_found', 0]);
  expect((await first.readCredentials()).previousSecrets).toEqual([first.secret]);
});

test('deleting earlier copies keeps the current group', async () => {
  const first = await loadFirstDevice();
  await first.sync.startGroup();
  await first.sync.deletePreviousCopies();
  await first.runSync();
  expect([...server.groups.keys()]).toEqual([(await first.readCredentials()).group.secret]);
});

test('"Delete all data" offline keeps only the secrets, and leaves nothing once online', async () => {
  const first = await loadFirstDevice({ records: RECORDS });
  await first.sync.startGroup();
  await first.runSync();
  await first.sync.turnOff();
  const { secureStorage, network } = first.services;
  network.setOnline(false);

  const device = await restartDevice(first, { shouldErase: true });
  await device.runSync();
  expect([...secureStorage.entries]).toEqual([
    ['syncCredentials', JSON.stringify({ pendingDeletionSecrets: [...server.groups.keys()] })],
  ]);
  expect([device.getStatus().isDeletionPending, server.groups.size]).toEqual([true, 2]);

  network.setOnline(true);
  await device.runSync();
  expect([server.groups.size, secureStorage.entries.size]).toEqual([0, 0]);
});

test('"Delete all data" on a full disk deletes the cloud copy, even if killed once storage is cleared', async () => {
  const { core, services } = await loadFirstDevice({ records: RECORDS });
  await core.close();
  await expect(
    eraseDevice({
      ...services,
      storage: {
        ...services.storage,
        setItem: () => Promise.reject(new Error('Disk full')),
        async multiRemove(keys) {
          await services.storage.multiRemove(keys);
          throw new Error('The process was killed');
        },
      },
    }),
  ).rejects.toThrow('The process was killed');

  await (await loadDevice({ services })).runSync();
  expect(server.groups.size).toBe(0);
});

test('a reinstall forgets the code and keeps the cloud copy', async () => {
  const first = await loadFirstDevice({ records: RECORDS });
  first.services.storage.entries.clear();
  const device = await restartDevice(first);
  await device.runSync();
  expect(device.getStatus().hasCode).toBe(false);
  expect(server.listRecords(first.secret)).toHaveLength(1);
});
