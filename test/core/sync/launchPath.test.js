import { loadDevice } from './support/loadDevice';

const mockOnCryptographyLoaded = jest.fn();
jest.mock('@noble/hashes/sha2.js', () => {
  mockOnCryptographyLoaded();
  return jest.requireActual('@noble/hashes/sha2.js');
});
jest.mock('@noble/ciphers/chacha.js', () => {
  mockOnCryptographyLoaded();
  return jest.requireActual('@noble/ciphers/chacha.js');
});

test('evaluates the cryptography only once sync is used', async () => {
  const device = await loadDevice();
  device.services.network.setOnline(false);
  await device.runSync();
  expect(mockOnCryptographyLoaded).not.toHaveBeenCalled();

  await device.sync.startGroup();
  expect(mockOnCryptographyLoaded).toHaveBeenCalled();
});
