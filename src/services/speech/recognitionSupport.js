import { requireNativeModule } from 'expo';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { selectLocale } from './speechLocales';

// Below this level, Android treats on-device recognition as a preference and can use the network.
const MINIMUM_ANDROID_API_LEVEL = 33;
const UNSUPPORTED_DEVICE = { availability: 'unsupported_device', locale: null };

function toSupport(availability, locale) {
  return { availability: locale ? availability : 'unsupported_language', locale };
}

// On iOS, the library lists server-only locales as installed and sends their audio to Apple.
async function getIosSupport(language) {
  const onDeviceLocales = await requireNativeModule('OnDeviceSpeechModule').getLocalesAsync(language);
  return toSupport('available', selectLocale(language, onDeviceLocales));
}

async function getAndroidSupport(language) {
  if (Platform.Version < MINIMUM_ANDROID_API_LEVEL) return UNSUPPORTED_DEVICE;
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return UNSUPPORTED_DEVICE;

  // The query rejects when the on-device service cannot list its models, so none can be verified.
  const result = await ExpoSpeechRecognitionModule.getSupportedLocales({}).catch(() => null);
  if (!result) return UNSUPPORTED_DEVICE;

  const installedLocale = selectLocale(language, result.installedLocales);
  if (installedLocale) return toSupport('available', installedLocale);
  return toSupport('download_required', selectLocale(language, result.locales));
}

/** @returns {Promise<{availability: string, locale: string | null}>} The `locale` to recognize or to download. */
export function getRecognitionSupport(language) {
  return Platform.OS === 'ios' ? getIosSupport(language) : getAndroidSupport(language);
}
