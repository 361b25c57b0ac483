import { useIsFocused } from '@react-navigation/native';
import { getRemainingCount } from '../core/billing/quota';
import { useSetting } from '../core/settings/useSetting';
import { useAppState } from './useAppState';
import { useIsPremium } from './usePremium';

/** Returns the free calls left this month for `analyses`, `rewrites` or `voice`, or null with premium. */
export function useRemainingCount(quotaName) {
  const freeUsage = useSetting('freeUsage');
  // The month can change while the app or the screen is out of sight.
  useAppState();
  useIsFocused();
  return useIsPremium() ? null : getRemainingCount(freeUsage, quotaName, new Date());
}
