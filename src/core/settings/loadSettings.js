import { chooseLanguage } from '../i18n/languages';
import { loadPersistedStore } from '../storage/loadPersistedStore';

/** Settings never sync. The lock's setting lives in SecureStore, with `core/lock`. */
export async function loadSettings({ storage, localization }, onWriteError) {
  const defaults = {
    language: chooseLanguage(localization.getLanguageCodes()),
    theme: 'system',
    isOnboarded: false,
    disclaimerAck: false,
    aiConsent: false,
    consentAt: null,
    syncEnabled: false,
    helpRegionCode: null,
    familyMapId: null,
    freeUsage: { analyses: 0, rewrites: 0, voice: 0, monthKey: '' },
  };
  const { store, flush } = await loadPersistedStore({ storage, key: 'settings', defaults, onWriteError });

  return {
    store,
    flush,
    get: store.getState,
    update: (changes) => store.setState(changes),
    setAiConsent: (aiConsent) =>
      store.setState({ aiConsent, consentAt: aiConsent ? new Date().toISOString() : null }),
  };
}
