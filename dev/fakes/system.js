import { createEmitter } from '../../src/core/utilities/createEmitter';
import { createResultQueue } from './createResultQueue';

function createObservableValue(initialValue) {
  const emitter = createEmitter();
  let value = initialValue;
  return {
    subscribe: emitter.subscribe,
    getValue: () => value,
    setValue(newValue) {
      if (newValue === value) return;
      value = newValue;
      emitter.emit(value);
    },
  };
}

export function createFakeNetwork() {
  const { subscribe, getValue, setValue } = createObservableValue(true);
  return { subscribe, isOnline: async () => getValue(), setOnline: setValue };
}

export function createFakeAppState() {
  const { subscribe, getValue, setValue } = createObservableValue('active');
  return { subscribe, getState: getValue, setState: setValue };
}

export function createFakeLocalization({ languageCodes = ['en'], regionCode = 'US' } = {}) {
  const localization = {
    languageCodes,
    regionCode,
    getLanguageCodes: () => localization.languageCodes,
    getRegionCode: () => localization.regionCode,
    setLanguageCodes(codes) {
      localization.languageCodes = codes;
    },
    setRegionCode(code) {
      localization.regionCode = code;
    },
  };
  return localization;
}

export function createFakeSystemUi() {
  const systemUi = {
    isSplashScreenVisible: true,
    colorScheme: 'system',
    backgroundColor: null,
    hideSplashScreen() {
      systemUi.isSplashScreenVisible = false;
    },
    setColorScheme(preference) {
      systemUi.colorScheme = preference;
    },
    setBackgroundColor(color) {
      systemUi.backgroundColor = color;
    },
  };
  return systemUi;
}

export function createFakeHaptics() {
  const cues = [];
  return {
    cues,
    play(cue) {
      cues.push(cue);
    },
  };
}

export function createFakeKeepAwake() {
  const locks = new Set();
  return {
    get count() {
      return locks.size;
    },
    acquire() {
      const lock = Symbol('keepAwake');
      locks.add(lock);
      return () => {
        locks.delete(lock);
      };
    },
  };
}

export function createFakeLinking() {
  const { subscribe, emit } = createEmitter();
  const results = createResultQueue();
  const linking = {
    initialUrl: null,
    openedUrls: [],
    openSettingsCount: 0,
    subscribe,
    emitUrl: emit,
    /** Queue an Error to simulate a URL that no app handles. */
    setNextResult: results.add,
    async getInitialUrl() {
      const url = linking.initialUrl;
      linking.initialUrl = null;
      return url;
    },
    setInitialUrl(url) {
      linking.initialUrl = url;
    },
    async openUrl(url) {
      await results.takeNext(() => undefined);
      linking.openedUrls.push(url);
    },
    async openSystemSettings() {
      linking.openSettingsCount += 1;
    },
  };
  return linking;
}
