import { useRef, useState } from 'react';
import { useInterruption } from '../../components/useInterruption';

/**
 * Holds the sync code that is on screen. Leaving the app or the screen hides it, also while
 * `showCode(loadCode)` still awaits it, so each viewing needs authentication.
 */
export function useVisibleCode() {
  const [visibleCode, setVisibleCode] = useState(null);
  const wasInterruptedRef = useRef(false);
  const hideCode = () => setVisibleCode(null);

  useInterruption(() => {
    wasInterruptedRef.current = true;
    hideCode();
  });

  async function showCode(loadCode) {
    wasInterruptedRef.current = false;
    const code = await loadCode();
    if (!wasInterruptedRef.current) setVisibleCode(code);
  }

  return { visibleCode, showCode, hideCode };
}
