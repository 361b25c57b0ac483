import * as Linking from 'expo-linking';

import { createLinking } from '../../src/services/linking';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
  openURL: jest.fn(),
}));

const LINK = 'evensay://voice';
let retainedUrl, nativeListener, linking, listener;

function receiveUrl(url) {
  retainedUrl = url;
  nativeListener?.({ url });
}

beforeEach(() => {
  retainedUrl = nativeListener = null;
  Linking.getLinkingURL.mockImplementation(() => retainedUrl);
  Linking.clearInitialURL.mockImplementation(() => (retainedUrl = null));
  Linking.addEventListener.mockImplementation((_type, handler) => {
    nativeListener = handler;
    return { remove: () => (nativeListener = null) };
  });
  linking = createLinking();
  listener = jest.fn();
});

test('a URL that arrives before JavaScript starts is the initial URL, once', async () => {
  receiveUrl(LINK);
  linking.subscribe(listener);

  expect(await linking.getInitialUrl()).toBe(LINK);
  expect(await linking.getInitialUrl()).toBeNull();
  expect(listener).not.toHaveBeenCalled();
});

test('a URL that arrives between getInitialUrl and subscribe reaches the listener', async () => {
  expect(await linking.getInitialUrl()).toBeNull();
  receiveUrl(LINK);
  linking.subscribe(listener);
  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('a URL that reached a listener is not the initial URL too', async () => {
  linking.subscribe(listener);
  receiveUrl(LINK);

  expect(await linking.getInitialUrl()).toBeNull();
  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('an unsubscribed listener is not notified', () => {
  linking.subscribe(listener)();
  receiveUrl(LINK);
  expect(listener).not.toHaveBeenCalled();
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  await expect(linking.openUrl('tel:112')).rejects.toThrow('Unable to open URL');
});
