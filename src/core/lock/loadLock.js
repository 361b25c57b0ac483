import { createStore } from 'zustand/vanilla';

export async function loadLock() {
  return { store: createStore(() => ({ isLocked: false })) };
}
