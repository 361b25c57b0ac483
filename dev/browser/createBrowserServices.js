import { createStore, delMany, entries, setMany } from 'idb-keyval';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeImagePicker, createFakeOcr } from '../fakes/images';
import { createFakeClipboard, createFakePdf } from '../fakes/sharing';
import { createFakeSpeechRecognition, createFakeSpeechSynthesis } from '../fakes/speech';
import { createFakeSecureStorage, createFakeStorage } from '../fakes/storage';
import { createFakeLocalization } from '../fakes/system';
import { DateInput } from './DateInput';
import { recognizeImage } from './ocr/recognizeImage';
import { playSampleSpeech } from './playSampleSpeech';
import { printDocument } from './printDocument';
import { selectImages } from './selectImages';

const UTTERANCE_DURATION_MS = 1500;

async function loadStorageOptions(databaseName) {
  const store = createStore(databaseName, 'entries');
  return {
    initialEntries: await entries(store),
    persistence: {
      save: (newEntries) => setMany(newEntries, store),
      remove: (keys) => delMany(keys, store),
    },
  };
}

function getBrowserLocalization() {
  const locales = navigator.languages.map((tag) => new Intl.Locale(tag));
  return { languageCodes: locales.map(({ language }) => language), regionCode: locales[0].region ?? null };
}

function forwardBrowserEvents({ network, appState }) {
  network.setOnline(navigator.onLine);
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  document.addEventListener('visibilitychange', () => {
    appState.setState(document.hidden ? 'background' : 'active');
  });
}

/** The fakes, backed by browser APIs. With `isTest`, PDFs are only recorded and the test drives speech. */
export async function createBrowserServices({ config, isTest }) {
  const services = createFakeServices({
    config,
    storage: createFakeStorage(await loadStorageOptions('evensay-storage')),
    secureStorage: createFakeSecureStorage(await loadStorageOptions('evensay-secure-storage')),
    localization: createFakeLocalization(getBrowserLocalization()),
    imagePicker: createFakeImagePicker({ selectImages }),
    ocr: createFakeOcr({ recognizeImage }),
    clipboard: createFakeClipboard({ writeText: (text) => navigator.clipboard.writeText(text) }),
    pdf: createFakePdf(isTest ? {} : { printDocument }),
    datePicker: { Component: DateInput },
    speechRecognition: createFakeSpeechRecognition(isTest ? {} : { onStart: playSampleSpeech }),
    speechSynthesis: createFakeSpeechSynthesis({ durationMs: UTTERANCE_DURATION_MS }),
  });
  forwardBrowserEvents(services);
  return services;
}
