import { useExclusiveAction } from '../../components/useExclusiveAction';
import { useRequirePremium } from '../../components/usePremium';
import { useStorageAction } from '../../components/useStorageAction';

/**
 * Returns `runTestAction(action)`, for an action that starts or resumes a test. It requires premium,
 * reports a failed write, and ignores a call while another is pending.
 */
export function useTestAction() {
  const requirePremium = useRequirePremium();
  const runStorageAction = useStorageAction();
  const runExclusively = useExclusiveAction();

  return (action) =>
    runExclusively(async () => {
      if (await requirePremium('tests')) await runStorageAction(action);
    });
}
