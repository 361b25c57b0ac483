import { useCallback, useRef } from 'react';

/**
 * Returns `runExclusively(action)`, which ignores calls while an action is pending, such as a
 * double tap. It resolves to the action's result, or to undefined for an ignored call.
 */
export function useExclusiveAction() {
  const isPendingRef = useRef(false);
  return useCallback(async function runExclusively(action) {
    if (isPendingRef.current) return undefined;
    isPendingRef.current = true;
    try {
      return await action();
    } finally {
      isPendingRef.current = false;
    }
  }, []);
}
