import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { useGoBack } from '../../components/useGoBack';
import { useCore } from '../../core/CoreContext';
import { useToast } from '../../ui/Toast';

const EXPECTED_ERROR_CODES = ['cancelled', 'unavailable'];
const NOTICES_WITHOUT_PREMIUM = { purchase: 'failed', restore: 'nothingToRestore' };

/**
 * Runs one `purchase` or `restore` at a time, and closes the paywall once it gives premium. Otherwise
 * `notice` becomes `cancelled`, `unavailable`, `failed` or `nothingToRestore`.
 */
export function useStoreRequest() {
  const { t } = useTranslation();
  const { subscription, lock, services } = useCore();
  const goBack = useGoBack();
  const showToast = useToast();
  const runExclusively = useExclusiveAction();
  const [state, setState] = useState({ pendingRequest: null, notice: null });

  /** Resolves with the notice to show, or with null when the user has premium. */
  async function sendRequest(requestName) {
    try {
      await lock.runWithSystemUi(subscription[requestName]);
      return subscription.isPremium() ? null : NOTICES_WITHOUT_PREMIUM[requestName];
    } catch (error) {
      return EXPECTED_ERROR_CODES.includes(error.code) ? error.code : 'failed';
    }
  }

  async function runRequest(requestName) {
    setState({ pendingRequest: requestName, notice: null });
    const notice = await sendRequest(requestName);
    // The user may have closed the paywall during the request.
    if (!notice) goBack();
    else setState({ pendingRequest: null, notice });
    if (notice) return;
    services.haptics.play('success');
    showToast({ icon: 'crown', message: t('paywall.unlocked') });
  }

  return { ...state, runRequest: (requestName) => runExclusively(() => runRequest(requestName)) };
}
