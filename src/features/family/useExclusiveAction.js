import { useRef } from 'react';

/** Returns `runExclusively(action)`, which ignores calls while an action is pending, such as a double tap. */
export function useExclusiveAction() {
  const isPendingRef = useRef(false);
  return async function runExclusively(action) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    await action().finally(() => {
      isPendingRef.current = false;
    });
  };
}
