import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetwork } from '../../src/services/network';
import { flushPromises } from './support/utilities';

// The real JavaScript of NetInfo runs here, over the states that its iOS module reports.
const { getCurrentState } = NativeModules.RNCNetInfo;

beforeEach(() => {
  global.fetch = jest.fn();
  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s without a request', async (isConnected, expectedResult) => {
  getCurrentState.mockResolvedValue({ isConnected });

  expect(await createNetwork().isOnline()).toBe(expectedResult);
  expect(global.fetch).not.toHaveBeenCalled();
});

test('notifies of changes only', async () => {
  const network = createNetwork();
  const listener = jest.fn();
  network.subscribe(listener);
  await network.isOnline();

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected: false });
  await flushPromises();

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
