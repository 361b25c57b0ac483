import { useStore } from 'zustand';
import { useCore } from '../CoreContext';

export function useSetting(name) {
  return useStore(useCore().settings.store, (settings) => settings[name]);
}
