import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCore } from '../../core/CoreContext';
import { useToast } from '../../ui/Toast';

/**
 * Returns `authenticateUser()`, which resolves with whether to proceed, and the `noPasscodeSheet` to render.
 * Without a passcode the user may proceed after a warning.
 */
export function useDeviceAuthentication() {
  const { t } = useTranslation();
  const { lock } = useCore();
  const showToast = useToast();
  const [warning, setWarning] = useState(null);

  async function authenticateUser() {
    const result = await lock.authenticate(t('sync.authentication.prompt'), t('common.cancel'));
    if (result === 'no_passcode') return new Promise((resolve) => setWarning({ resolve }));
    if (result === 'failed') showToast({ icon: 'alert', message: t('sync.authentication.failed') });
    return result === 'success';
  }

  function answerWarning(shouldProceed) {
    setWarning(null);
    warning?.resolve(shouldProceed);
  }

  const noPasscodeSheet = (
    <ConfirmSheet
      isOpen={warning !== null}
      title={t('sync.authentication.noPasscodeTitle')}
      message={t('sync.authentication.noPasscodeMessage')}
      confirmLabel={t('common.continue')}
      color="primary"
      onConfirm={() => answerWarning(true)}
      onClose={() => answerWarning(false)}
    />
  );
  return { authenticateUser, noPasscodeSheet };
}
