import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppState } from '../../components/useAppState';
import { useStorageAction } from '../../components/useStorageAction';
import { useCore } from '../../core/CoreContext';
import { useToast } from '../../ui/Toast';

/** The passcode is changed in the system's settings, so it is checked again on every return. */
function useHasPasscode() {
  const { authentication } = useCore().services;
  const appState = useAppState();
  const [hasPasscode, setHasPasscode] = useState(true);
  useEffect(() => {
    if (appState === 'active') authentication.hasPasscode().then(setHasPasscode, () => setHasPasscode(true));
  }, [appState, authentication]);
  return [hasPasscode, setHasPasscode];
}

/** Returns the lock's `mode`, and `changeMode(mode)`, which authenticates and reports a failure. */
export function useLockSetting() {
  const { t } = useTranslation();
  const { lock } = useCore();
  const showToast = useToast();
  const runStorageAction = useStorageAction();
  const mode = useStore(lock.store, (state) => state.mode);
  const [hasPasscode, setHasPasscode] = useHasPasscode();
  const [lastResult, setLastResult] = useState(null);

  async function changeMode(newMode) {
    const result = await runStorageAction(() =>
      lock.changeMode(newMode, t('settings.lock.prompt'), t('common.cancel')),
    );
    setLastResult(result);
    if (result === 'no_passcode') setHasPasscode(false);
    if (result === 'failed') showToast({ icon: 'alert', message: t('settings.lock.failed') });
  }

  return {
    mode,
    changeMode,
    hasPasscode,
    isPasscodeRequired: lastResult === 'no_passcode' && !hasPasscode,
  };
}
