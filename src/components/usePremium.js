import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useCore } from '../core/CoreContext';

export function useIsPremium() {
  return useStore(useCore().subscription.store, (state) => state.isPremium);
}

/**
 * Returns `requirePremium(reason)`. Without premium it opens the paywall, and it resolves with whether the
 * user has premium once they are back on this screen, so that the interrupted action can continue.
 * `reason` is `analyse`, `rewrite`, `voice`, `reflect`, `tests`, `tools`, `family` or `sync`.
 */
export function useRequirePremium() {
  const { subscription } = useCore();
  const navigation = useNavigation();
  return useCallback(
    async (reason) => {
      if (subscription.isPremium()) return true;
      // The second call of a double tap finds the paywall open, and must not continue the action too.
      if (!navigation.isFocused()) return false;
      await new Promise((resolve) => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve();
        });
        navigation.navigate('Paywall', { reason });
      });
      return subscription.isPremium();
    },
    [navigation, subscription],
  );
}
