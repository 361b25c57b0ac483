import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState } from 'react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createNativeServices } from '../../src/services/createNativeServices';
import { parseBuildConfig } from '../../src/services/parseBuildConfig';
import { fileUris, resetFiles } from './support/fakeFileSystem';
import { createCodedError, flushPromises, spyOnWarnings } from './support/utilities';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-file-system', () => require('./support/fakeFileSystem'));
jest.mock('expo-speech-recognition', () => require('./support/fakeSpeechModule'));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store', () => ({ WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6, setItemAsync: jest.fn() }));
jest.mock('expo-splash-screen');

const CONFIG = { apiUrl: 'https://api.example.org', aiProviderName: 'Example AI' };
const ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: `${CONFIG.apiUrl} `,
  EXPO_PUBLIC_AI_PROVIDER_NAME: CONFIG.aiProviderName,
};
let services;

beforeEach(() => {
  jest.clearAllMocks();
  resetFiles(
    ['ImagePicker/1.png', 'Print/1.pdf', 'Export/1/Report.pdf', 'font.ttf'].map(
      (name) => `file:///cache/${name}`,
    ),
  );
  services = createNativeServices(parseBuildConfig(ENVIRONMENT));
});

test('provides the same services as the fakes', () => {
  expect(Object.keys(services).sort()).toEqual(Object.keys(createFakeServices()).sort());
});

test('reads the configuration from the environment', () => {
  expect(services.config).toEqual(CONFIG);
});

test.each(Object.keys(ENVIRONMENT))('a missing or blank %s is an error that names it', (name) => {
  expect(() => parseBuildConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name} is not set`);
  expect(() => parseBuildConfig({ ...ENVIRONMENT, [name]: ' ' })).toThrow(`${name} is not set`);
});

test.each(['http://192.168.1.2:8080', 'api.example.org'])('rejects the non-HTTPS API URL %s', (apiUrl) => {
  expect(() => parseBuildConfig({ ...ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl })).toThrow('"https://"');
});

test('deletes the screenshots and PDFs of a previous process', () => {
  expect([...fileUris]).toEqual(['file:///cache/font.ttf']);
});

test('keeps the splash screen until hideSplashScreen', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  services.systemUi.hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
  ['light', 'light'],
])('the %s theme sets the native color scheme to %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  services.systemUi.setColorScheme(preference);
  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test('stores secrets for this device only', async () => {
  await services.secureStorage.setItem('token', 'secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', { keychainAccessible: 6 });
});

test.each([
  ['unknown', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
])('maps the app state %s to %s', (state, expectedState) => {
  AppState.currentState = state;
  expect(services.appState.getState()).toBe(expectedState);
});

test('releasing one keep-awake lock leaves the other', async () => {
  const release = services.keepAwake.acquire();
  services.keepAwake.acquire();
  release();
  await flushPromises();

  const [[firstTag], [secondTag]] = KeepAwake.activateKeepAwakeAsync.mock.calls;
  expect(firstTag).not.toBe(secondTag);
  expect(KeepAwake.deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});

test('haptics and keep-awake failures are only logged', async () => {
  const warn = spyOnWarnings();
  for (const nativeCall of [
    Haptics.selectionAsync,
    KeepAwake.activateKeepAwakeAsync,
    KeepAwake.deactivateKeepAwake,
  ]) {
    nativeCall.mockRejectedValueOnce(createCodedError('ERR_MISSING_ACTIVITY'));
  }

  services.haptics.play('selection');
  services.keepAwake.acquire()();
  await flushPromises();

  expect(warn).toHaveBeenCalledTimes(3);
});
