import { Platform } from 'react-native';

export function setPlatform(os, version = 34) {
  Object.defineProperties(Platform, {
    OS: { value: os, configurable: true },
    Version: { value: version, configurable: true },
  });
}

export function createCodedError(code, properties) {
  return Object.assign(new Error(code), { code }, properties);
}

export function spyOnWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation(() => undefined);
}

/** Works with real and fake timers. */
export function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}
