import { EventEmitter } from 'node:events';

export const nativeEvents = new EventEmitter();
export const ExpoSpeechRecognitionModule = {};

/** Resets the module to an Android phone with the English model and the microphone permission. */
export function resetSpeechModule() {
  nativeEvents.removeAllListeners();
  Object.assign(ExpoSpeechRecognitionModule, {
    addListener(eventName, listener) {
      nativeEvents.on(eventName, listener);
      return { remove: () => nativeEvents.off(eventName, listener) };
    },
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(() => nativeEvents.emit('error', { error: 'aborted' })),
    supportsOnDeviceRecognition: jest.fn(() => true),
    getSupportedLocales: jest.fn(async () => ({
      locales: ['de-AT', 'de-DE', 'en-US', 'es-ES', 'es-US', 'pt-BR'],
      installedLocales: ['en-US'],
    })),
    getMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestMicrophonePermissionsAsync: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
  });
}
