import { requireNativeModule } from 'expo';
import { getLocales } from 'expo-localization';

import { selectLocale } from '../../../src/services/speech/speechLocales';
import { createSpeechRecognition } from '../../../src/services/speech/speechRecognition';
import { ExpoSpeechRecognitionModule as nativeModule, resetSpeechModule } from '../support/fakeSpeechModule';
import { createCodedError, flushPromises, setPlatform } from '../support/utilities';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => require('../support/fakeSpeechModule'));

const recognition = createSpeechRecognition();

function setIosOnDeviceLocales(locales) {
  setPlatform('ios');
  requireNativeModule.mockReturnValue({ getLocalesAsync: async () => locales });
}

beforeEach(() => {
  resetSpeechModule();
  setPlatform('android', 33);
  getLocales.mockReturnValue([{ languageTag: 'en-MX', regionCode: 'MX' }]);
});

describe('selectLocale', () => {
  test.each([
    ["the user's own variant", 'en', ['en-GB', 'en_MX', 'en-US'], 'en_MX'],
    ["the variant of the user's region", 'es', ['es-ES', 'es-MX'], 'es-MX'],
    ['the default variant', 'pt', ['pt-PT', 'pt-BR'], 'pt-BR'],
    ['any variant', 'fr', ['en-US', 'fr-CA'], 'fr-CA'],
    ['no other language with the same prefix', 'es', ['est-EE'], null],
  ])('selects %s', (_description, language, locales, expectedLocale) => {
    expect(selectLocale(language, locales)).toBe(expectedLocale);
  });
});

describe('getAvailability', () => {
  test.each([
    ['en', 'available'],
    ['de', 'download_required'],
    ['pl', 'unsupported_language'],
  ])('on Android 13, %s is %s', async (language, expectedAvailability) => {
    expect(await recognition.getAvailability(language)).toBe(expectedAvailability);
  });

  test('Android 12 is unsupported although the library reports on-device support', async () => {
    setPlatform('android', 32);
    expect(await recognition.getAvailability('en')).toBe('unsupported_device');
  });

  test('Android without an on-device service is unsupported', async () => {
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(false);
    expect(await recognition.getAvailability('en')).toBe('unsupported_device');
  });

  test('an Android service that cannot list its models is unsupported', async () => {
    nativeModule.getSupportedLocales.mockRejectedValue(createCodedError('error_14'));
    expect(await recognition.getAvailability('en')).toBe('unsupported_device');
  });

  test('iOS is available with an on-device locale', async () => {
    setIosOnDeviceLocales(['pl-PL']);
    expect(await recognition.getAvailability('pl')).toBe('available');
  });

  test("iOS ignores the library's installed locales", async () => {
    setIosOnDeviceLocales([]);
    expect(await recognition.getAvailability('en')).toBe('unsupported_language');
  });
});

test.each([
  ['Android 12', () => setPlatform('android', 32), 'en'],
  ['a missing Android model', () => setPlatform('android', 34), 'de'],
  ['a server-only iOS locale', () => setIosOnDeviceLocales([]), 'en'],
])('start refuses %s without opening the microphone', async (_description, configureDevice, language) => {
  configureDevice();
  const onEnd = jest.fn();

  recognition.start({ language, onEnd });
  await flushPromises();

  expect(onEnd.mock.calls).toEqual([['unavailable']]);
  expect(nativeModule.start).not.toHaveBeenCalled();
});

describe('downloadModel', () => {
  test.each([
    ['download_success', 'downloaded'],
    ['download_scheduled', 'started'],
    ['opened_dialog', 'started'],
  ])('maps %s to %s', async (status, expectedResult) => {
    nativeModule.androidTriggerOfflineModelDownload.mockResolvedValue({ status });

    expect(await recognition.downloadModel('de')).toBe(expectedResult);
    expect(nativeModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'de-DE' });
  });

  test('maps a rejection to cancelled', async () => {
    nativeModule.androidTriggerOfflineModelDownload.mockRejectedValue(createCodedError('error_5'));
    expect(await recognition.downloadModel('de')).toBe('cancelled');
  });

  test('downloads nothing for an installed language', async () => {
    expect(await recognition.downloadModel('en')).toBe('downloaded');
    expect(nativeModule.androidTriggerOfflineModelDownload).not.toHaveBeenCalled();
  });
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('requestPermission maps a microphone permission of %s to %s', async (granted, expectedResult) => {
  nativeModule.requestMicrophonePermissionsAsync.mockResolvedValue({ granted });
  expect(await recognition.requestPermission()).toBe(expectedResult);
});
