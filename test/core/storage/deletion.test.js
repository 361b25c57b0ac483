import { act, renderHook, waitFor } from '@testing-library/react-native';
import { SECURE_KEYS } from '../../../src/core/storage/secureKeys';
import { useCoreLifecycle } from '../../../src/shell/useCoreLifecycle';
import { createDeferred } from '../../support/createDeferred';
import { createTestServices } from '../../support/createTestServices';
import { NO_RESPONSE, stubServer } from '../../support/stubServer';

const REMINDER = { id: 'reminder', date: new Date(), title: 'Review', body: '', url: 'evensay://timed' };
const REWRITE = { original: 'Private text', score: 60, casual: 'A', professional: 'B', copied: 'none' };
let services;
let server;

async function launchApp() {
  const lifecycle = renderHook(() => useCoreLifecycle(services));
  await waitUntilSettled(lifecycle);
  return lifecycle;
}

function waitUntilSettled({ result }) {
  return waitFor(() => expect(result.current.core ?? result.current.failedStep).not.toBeNull());
}

async function deleteAllData(lifecycle) {
  await act(async () => lifecycle.result.current.deleteAllData());
  await waitUntilSettled(lifecycle);
}

/** `schemaVersion` is written anew by the launch that follows the deletion. */
function expectErasedDevice() {
  expect([...services.storage.entries.keys()].sort()).toEqual(['billing', 'schemaVersion']);
  expect([...services.secureStorage.entries.keys()]).toEqual([]);
  expect(services.notifications.scheduled).toEqual([]);
  expect(services.fileCache.clearCount).toBeGreaterThan(0);
  expect(services.screenPrivacy.isEnabled).toBe(false);
}

/** Refuses writes, but not removals, until the records are gone. */
function simulateFullDisk() {
  const { setItem, entries } = services.storage;
  services.storage.setItem = (key, value) =>
    entries.has('settings') ? Promise.reject(new Error('Disk full')) : setItem(key, value);
}

beforeEach(async () => {
  server = stubServer({ '/ai/rewrite': () => NO_RESPONSE });
  services = await createTestServices({ records: { rewrites: [REWRITE] } });
  await services.secureStorage.setItem(SECURE_KEYS.lock, 'immediately');
  await services.secureStorage.setItem(SECURE_KEYS.deviceToken, 'token');
  await services.notifications.schedule(REMINDER);
});

test('leaves only the billing state, and starts at onboarding', async () => {
  const lifecycle = await launchApp();
  lifecycle.result.current.core.drafts.set('rewrite', 'Unwritten draft');
  await deleteAllData(lifecycle);
  expectErasedDevice();
  const { settings, drafts, subscription, lock } = lifecycle.result.current.core;
  expect(settings.get()).toMatchObject({ isOnboarded: false, aiConsent: false });
  expect(drafts.get('rewrite')).toBeUndefined();
  expect(subscription.isPremium()).toBe(true);
  expect(lock.store.getState().isLocked).toBe(false);
});

test('removes a storage key that no module lists', async () => {
  const lifecycle = await launchApp();
  await lifecycle.result.current.core.services.storage.setItem('futureFeature', 'Private text');
  await deleteAllData(lifecycle);
  expectErasedDevice();
});

test('refuses a SecureStore key that the deletion would miss', async () => {
  const { secureStorage } = (await launchApp()).result.current.core.services;
  await expect(secureStorage.setItem('futureFeature', 'secret')).rejects.toThrow('SECURE_KEYS');
});

test('clears the query cache and aborts a call in flight', async () => {
  const lifecycle = await launchApp();
  const { queryClient, ai } = lifecycle.result.current.core;
  queryClient.setQueryData(['devices'], ['phone']);
  const errorCode = ai.request('rewrite', { text: 'Private text' }).catch((error) => error.code);
  await waitFor(() => expect(server.requests).toHaveLength(1));
  await deleteAllData(lifecycle);
  expect(await errorCode).toBe('cancelled');
  expect(server.requests[0].signal.aborted).toBe(true);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('discards every write of a late response', async () => {
  const lifecycle = await launchApp();
  const closedCore = lifecycle.result.current.core;
  await deleteAllData(lifecycle);
  closedCore.settings.update({ isOnboarded: true });
  closedCore.drafts.set('rewrite', 'Late text');
  await Promise.all([
    closedCore.settings.flush(),
    closedCore.drafts.flush(),
    closedCore.records.saveMany('rewrites', [REWRITE]),
    closedCore.services.secureStorage.setItem(SECURE_KEYS.deviceToken, 'late-token'),
    closedCore.services.notifications.schedule(REMINDER),
    closedCore.lock.changeMode('immediately', 'Confirm'),
  ]);
  expectErasedDevice();
});

test('waits for a write in progress and then removes it', async () => {
  const lifecycle = await launchApp();
  const diskResponse = createDeferred();
  const { multiSet } = services.storage;
  services.storage.multiSet = (entries) => diskResponse.promise.then(() => multiSet(entries));
  lifecycle.result.current.core.services.storage.multiSet([['slowWrite', 'Private text']]);
  await act(async () => lifecycle.result.current.deleteAllData());
  await act(async () => diskResponse.resolve());
  await waitUntilSettled(lifecycle);
  expectErasedDevice();
});

describe.each([
  ['free space', () => {}, ['storage.getAllKeys', 'storage.multiRemove', 'notifications.cancelAll']],
  ['a full disk', simulateFullDisk, ['secureStorage.removeItem', 'notifications.cancelAll']],
])('with %s', (_description, prepareDisk, methodPaths) => {
  test.each(methodPaths)('the next launch finishes a deletion killed in %s', async (methodPath) => {
    const [serviceName, methodName] = methodPath.split('.');
    const lifecycle = await launchApp();
    prepareDisk();
    const blockedMethod = jest.spyOn(services[serviceName], methodName).mockReturnValue(NO_RESPONSE);
    await act(async () => lifecycle.result.current.deleteAllData());
    await waitFor(() => expect(blockedMethod).toHaveBeenCalled());
    lifecycle.unmount();
    blockedMethod.mockRestore();
    await launchApp();
    expectErasedDevice();
  });
});

test('completes on a full disk', async () => {
  const lifecycle = await launchApp();
  simulateFullDisk();
  await deleteAllData(lifecycle);
  expectErasedDevice();
});

test('reports a SecureStore failure, erases the rest, and finishes on retry', async () => {
  const lifecycle = await launchApp();
  services.secureStorage.failReads(new Error('Keychain unavailable'));
  await deleteAllData(lifecycle);
  expect(lifecycle.result.current.failedStep).toBe('deletion');
  expect(services.notifications.scheduled).toEqual([]);
  services.secureStorage.failReads(null);
  await act(async () => lifecycle.result.current.retry());
  await waitUntilSettled(lifecycle);
  expectErasedDevice();
});

test('keeps the lock while the records cannot be removed, and reports the deletion on relaunch', async () => {
  const lifecycle = await launchApp();
  jest.spyOn(services.storage, 'multiRemove').mockRejectedValue(new Error('I/O error'));
  await deleteAllData(lifecycle);
  lifecycle.unmount();
  expect((await launchApp()).result.current.failedStep).toBe('deletion');
  expect(services.secureStorage.entries.has(SECURE_KEYS.lock)).toBe(true);
});

test('keeps only the secret of the cloud copy while offline', async () => {
  const group = { code: 'CODE', secret: 'c2VjcmV0', fingerprint: 'fingerprint', isCreated: true };
  await services.secureStorage.setItem(SECURE_KEYS.syncCredentials, JSON.stringify({ group }));
  services.network.setOnline(false);
  await deleteAllData(await launchApp());
  expect([...services.secureStorage.entries]).toEqual([
    [SECURE_KEYS.syncCredentials, JSON.stringify({ pendingDeletionSecrets: [group.secret] })],
  ]);
});
