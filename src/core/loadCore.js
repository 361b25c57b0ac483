import { QueryClient } from '@tanstack/react-query';
import { createAiClient } from './ai/createAiClient';
import { createApiClient } from './api/createApiClient';
import { loadSubscription } from './billing/loadSubscription';
import { loadDrafts } from './drafts/loadDrafts';
import { createFormatters } from './i18n/createFormatters';
import { createI18n } from './i18n/createI18n';
import { loadLock } from './lock/loadLock';
import { createRecordRepository } from './records/createRecordRepository';
import { createReminders } from './reminders/createReminders';
import { loadSettings } from './settings/loadSettings';
import { createSpeech } from './speech/createSpeech';
import { guardServices } from './storage/guardServices';
import { prepareStorage } from './storage/prepareStorage';
import { createSync } from './sync/createSync';
import { createEmitter } from './utilities/createEmitter';

function createLocalization(settings, { localization }) {
  const i18n = createI18n(settings.get().language);
  settings.store.subscribe(({ language }) => language !== i18n.language && i18n.changeLanguage(language));
  const formattersByLanguage = {};
  const getLocale = (language) => [language, localization.getRegionCode()].filter(Boolean).join('-');

  function getFormatters(language) {
    formattersByLanguage[language] ??= createFormatters(getLocale(language), i18n.getFixedT(language));
    return formattersByLanguage[language];
  }

  return { i18n, getFormatters };
}

/**
 * Builds all non-visual state. The app holds no state outside this object and the React tree below it,
 * so closing the core and erasing the device removes everything.
 *
 * @param {import('./services/contract').Services} deviceServices
 */
export async function loadCore(deviceServices) {
  await prepareStorage(deviceServices);
  const { services, close: closeServices } = guardServices(deviceServices);
  const closeController = new AbortController();
  const closeSignal = closeController.signal;
  const writeErrors = createEmitter();

  const [settings, drafts, subscription, lock] = await Promise.all([
    loadSettings(services, writeErrors.emit),
    loadDrafts(services, writeErrors.emit),
    loadSubscription(services, closeSignal),
    loadLock(services, closeSignal),
  ]).catch((error) => {
    closeController.abort();
    throw error;
  });

  const { i18n, getFormatters } = createLocalization(settings, services);
  const records = createRecordRepository(services);
  const api = createApiClient(services, closeSignal);
  // React Query would otherwise resume a paused AI call later, even after consent was revoked.
  const queryClient = new QueryClient({
    defaultOptions: { mutations: { networkMode: 'always', retry: false, gcTime: 0 } },
  });

  const flushStores = () => Promise.all([settings.flush(), drafts.flush()]);
  const unsubscribeAppState = services.appState.subscribe((state) => state !== 'active' && flushStores());

  return {
    services,
    closeSignal,
    writeErrors,
    settings,
    drafts,
    subscription,
    lock,
    i18n,
    getFormatters,
    records,
    queryClient,
    ai: createAiClient({ api, settings, subscription }),
    speech: createSpeech({ services, settings, lock, closeSignal }),
    reminders: createReminders({ services, records, settings, i18n, closeSignal }),
    sync: createSync({ services, api, records, settings, subscription, queryClient, closeSignal }),

    /** Aborts the calls in flight and discards every later write. */
    async close() {
      closeController.abort();
      unsubscribeAppState();
      queryClient.clear();
      await closeServices();
      // Cancels the stores' write timers; the closed services discard these writes.
      await flushStores();
    },
  };
}
