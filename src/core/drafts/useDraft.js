import { useStore } from 'zustand';
import { useCore } from '../CoreContext';

/**
 * Follows the draft under `key`, which is undefined when there is none. With `select`, the component
 * renders only when the selected value changes, not on every keystroke.
 */
export function useDraft(key, select = (draft) => draft) {
  return useStore(useCore().drafts.store, (drafts) => select(drafts[key]));
}
