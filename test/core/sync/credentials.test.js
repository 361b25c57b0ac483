import { createFakeSecureStorage } from '../../../dev/fakes/storage';
import { forgetSyncCodes, MAX_SECRET_COUNT, queueCloudDeletion } from '../../../src/core/sync/credentials';
import { createSyncCode, deriveGroup } from '../../../src/core/sync/syncCode';
import { loadDevice } from './support/loadDevice';
import { stubSyncServer } from './support/stubSyncServer';

const CREDENTIALS = {
  group: { code: 'CODE', secret: 'current', fingerprint: 'f', isCreated: true },
  previousSecrets: ['previous'],
  pendingDeletionSecrets: ['pending'],
};

const createSecureStorage = (credentials) =>
  createFakeSecureStorage({ initialEntries: [['syncCredentials', JSON.stringify(credentials)]] });
const readStoredValue = (secureStorage) => JSON.parse(secureStorage.entries.get('syncCredentials'));

test('queueCloudDeletion keeps only the secrets, also when it runs twice', async () => {
  const secureStorage = createSecureStorage(CREDENTIALS);
  await queueCloudDeletion(secureStorage);
  await queueCloudDeletion(secureStorage);
  expect(readStoredValue(secureStorage)).toEqual({
    pendingDeletionSecrets: ['pending', 'previous', 'current'],
  });
});

test('forgetSyncCodes keeps the pending deletions and queues no other', async () => {
  const secureStorage = createSecureStorage(CREDENTIALS);
  await forgetSyncCodes(secureStorage);
  expect(readStoredValue(secureStorage)).toEqual({ pendingDeletionSecrets: ['pending'] });
});

describe.each([queueCloudDeletion, forgetSyncCodes])('%p', (clearCredentials) => {
  test('stores nothing on a device that never synced', async () => {
    const secureStorage = createFakeSecureStorage();
    await clearCredentials(secureStorage);
    expect(secureStorage.entries.size).toBe(0);
  });

  test('changes nothing when the read fails', async () => {
    const secureStorage = createSecureStorage(CREDENTIALS);
    secureStorage.failReads(new Error('Keychain is locked'));
    await expect(clearCredentials(secureStorage)).rejects.toThrow('Keychain is locked');
    expect(readStoredValue(secureStorage)).toEqual(CREDENTIALS);
  });
});

test('stays under 2 KB by refusing a code beyond MAX_SECRET_COUNT', async () => {
  stubSyncServer();
  const { sync, services } = await loadDevice();
  const secrets = Array.from({ length: MAX_SECRET_COUNT - 1 }, () => deriveGroup(createSyncCode()).secret);
  const credentials = { previousSecrets: secrets.slice(1), pendingDeletionSecrets: secrets.slice(0, 1) };
  await services.secureStorage.setItem('syncCredentials', JSON.stringify(credentials));
  services.network.setOnline(false);

  await sync.startGroup();
  await expect(sync.startGroup()).rejects.toMatchObject({ code: 'too_many_codes' });
  expect(services.secureStorage.entries.get('syncCredentials').length).toBeLessThan(2048);
});
