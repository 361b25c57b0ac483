import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../utilities/createTaskQueue';
import { parseJsonObject } from '../utilities/parseJson';

/**
 * Loads a Zustand store from the JSON under `key`, and writes it back at most `writeDelayMs` after a change.
 * Rejects when the read fails, so that defaults never overwrite a value that could not be read.
 * After a failed write `onWriteError` runs, and the next change or `flush` writes again.
 */
export async function loadPersistedStore({ storage, key, defaults, writeDelayMs = 0, onWriteError }) {
  const storedState = parseJsonObject(await storage.getItem(key));
  const store = createStore(() => ({ ...defaults, ...storedState }));
  const enqueue = createTaskQueue();
  let writtenState = store.getState();
  let writeTimer = null;

  async function writeState() {
    const state = store.getState();
    if (state === writtenState) return;
    await storage.setItem(key, JSON.stringify(state));
    writtenState = state;
  }

  function flush() {
    clearTimeout(writeTimer);
    writeTimer = null;
    return enqueue(writeState).catch(onWriteError);
  }

  store.subscribe(() => {
    if (writeDelayMs === 0) flush();
    else writeTimer ??= setTimeout(flush, writeDelayMs);
  });

  return { store, flush };
}
