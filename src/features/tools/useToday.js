import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../core/CoreContext';
import { addLocalDays, toLocalDateKey } from '../../core/utilities/localDate';

const getTodayKey = () => toLocalDateKey(new Date());

/** Follows the local date (`YYYY-MM-DD`), at midnight and on each return from the background. */
export function useToday() {
  const { appState } = useServices();
  const subscribe = useCallback(
    (onChange) => {
      let timer;
      function refreshDate() {
        clearTimeout(timer);
        timer = setTimeout(refreshDate, addLocalDays(new Date(), 1).getTime() - Date.now());
        onChange();
      }
      refreshDate();
      const unsubscribe = appState.subscribe(refreshDate);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [appState],
  );
  return useSyncExternalStore(subscribe, getTodayKey);
}
