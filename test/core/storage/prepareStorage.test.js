import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { prepareStorage } from '../../../src/core/storage/prepareStorage';

let services;

beforeEach(async () => {
  services = createFakeServices();
  await services.secureStorage.setItem('lock', 'immediately');
});

test('a reinstall removes the SecureStore values of the previous install', async () => {
  await prepareStorage(services);
  expect(services.secureStorage.entries.size).toBe(0);
});

test('a failed read is not treated as a reinstall', async () => {
  services.storage.failReads(new Error('I/O error'));
  await expect(prepareStorage(services)).rejects.toThrow('I/O error');
  expect(services.secureStorage.entries.has('lock')).toBe(true);
});

test('refuses a newer schema version', async () => {
  await services.storage.setItem('schemaVersion', '2');
  await expect(prepareStorage(services)).rejects.toThrow('schemaVersion 2');
});
