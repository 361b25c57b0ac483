import { useSyncExternalStore } from 'react';
import { useServices } from '../core/CoreContext';

/** Returns `active`, `inactive` or `background`. */
export function useAppState() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.getState);
}
