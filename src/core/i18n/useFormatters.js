import { useCore } from '../CoreContext';
import { useSetting } from '../settings/useSetting';

/** Returns the formatters of `createFormatters` for the app's language. */
export function useFormatters() {
  return useCore().getFormatters(useSetting('language'));
}
