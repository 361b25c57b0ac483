import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../../core/CoreContext';
import { getElapsedMs, getElapsedSec, hasEnded, isRunning } from './run';

/** Follows the whole seconds of `run`. Timers only prompt a reading of the clock, so a late one loses nothing. */
export function useElapsedSec(run) {
  const { appState } = useServices();
  const subscribe = useCallback(
    (onChange) => {
      let timer;
      function readClock() {
        clearTimeout(timer);
        const nowMs = Date.now();
        if (isRunning(run) && !hasEnded(run, getElapsedSec(run, nowMs))) {
          timer = setTimeout(readClock, 1000 - (getElapsedMs(run, nowMs) % 1000));
        }
        onChange();
      }
      readClock();
      const unsubscribe = appState.subscribe(readClock);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [appState, run],
  );
  return useSyncExternalStore(subscribe, () => getElapsedSec(run, Date.now()));
}
