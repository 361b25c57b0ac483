import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useCore } from '../core/CoreContext';

/** Calls `onInterrupt` when the app goes to the background or locks, or the screen loses focus. */
export function useInterruption(onInterrupt) {
  const { services, lock } = useCore();
  const navigation = useContext(NavigationContext);
  const interrupt = useEffectEvent(() => onInterrupt());

  useEffect(() => {
    const unsubscribeFunctions = [
      services.appState.subscribe((state) => state === 'background' && interrupt()),
      lock.store.subscribe(
        (state, previousState) => state.isLocked && !previousState.isLocked && interrupt(),
      ),
      navigation?.addListener('blur', () => interrupt()),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe?.());
  }, [services, lock, navigation]);
}
