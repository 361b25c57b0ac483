import { loadPersistedStore } from '../storage/loadPersistedStore';

const WRITE_DELAY_MS = 400;

/** Unfinished input by key. Drafts survive Back and process death, and never sync. */
export async function loadDrafts({ storage }, onWriteError) {
  const { store, flush } = await loadPersistedStore({
    storage,
    key: 'drafts',
    defaults: {},
    writeDelayMs: WRITE_DELAY_MS,
    onWriteError,
  });

  return {
    store,
    flush,
    get: (key) => store.getState()[key],
    set: (key, value) => store.setState({ [key]: value }),
    remove(...keys) {
      store.setState(Object.fromEntries(keys.map((key) => [key, undefined])));
      flush();
    },
  };
}
