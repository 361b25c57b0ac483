import { useRef } from 'react';
import { useRequirePremium } from '../../components/usePremium';
import { useStorageAction } from '../../components/useStorageAction';

/**
 * Returns `runTestAction(action)`, for an action that starts or resumes a test. It requires premium,
 * reports a failed write, and ignores a call while another is pending.
 */
export function useTestAction() {
  const requirePremium = useRequirePremium();
  const runStorageAction = useStorageAction();
  const isPendingRef = useRef(false);

  return async function runTestAction(action) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    if (await requirePremium('tests')) await runStorageAction(action);
    isPendingRef.current = false;
  };
}
