import { useRoute } from '@react-navigation/native';
import { useRequirePremium } from '../../components/usePremium';
import { createRecordId } from '../../core/records/createRecordRepository';

/** Returns `createSession(fields)`, which resolves with an unsaved session, or with null without premium. */
export function useCreateSession(kind) {
  const { params } = useRoute();
  const requirePremium = useRequirePremium();
  return async function createSession(fields) {
    if (!(await requirePremium('tools'))) return null;
    return {
      id: createRecordId(),
      kind,
      startedAt: new Date().toISOString(),
      durationSec: 0,
      state: 'active',
      intensityAfter: null,
      linkedAttemptId: params?.linkedAttemptId ?? null,
      reviewDate: null,
      outcome: null,
      ...fields,
    };
  };
}
