import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { ConsentPromptProvider } from '../components/ai/ConsentPrompt';
import { SheetHost } from '../components/SheetHost';
import { CoreContext, useCore } from '../core/CoreContext';
import { LockGate } from '../features/lock/LockGate';
import { SyncNotices } from '../features/sync/SyncNotices';
import { SessionMaintenance } from '../features/tools/SessionMaintenance';
import { RootNavigator } from '../navigation/RootNavigator';
import { ToastProvider, useToast } from '../ui/Toast';
import { AppTheme } from './AppTheme';
import { ErrorBoundary } from './FailureScreen';

/** Tells the user when settings or drafts could not be written. */
function WriteErrorNotice() {
  const { writeErrors, i18n } = useCore();
  const showToast = useToast();
  useEffect(
    () => writeErrors.subscribe(() => showToast({ icon: 'alert', message: i18n.t('common.saveFailed') })),
    [writeErrors, i18n, showToast],
  );
  return null;
}

/** Everything that shows content lies inside `LockGate`, sheets and toasts included. */
export function AppContent({ core }) {
  const themePreference = useStore(core.settings.store, (settings) => settings.theme);
  return (
    <CoreContext value={core}>
      <QueryClientProvider client={core.queryClient}>
        <I18nextProvider i18n={core.i18n}>
          <AppTheme preference={themePreference} services={core.services}>
            <LockGate>
              <ErrorBoundary>
                <ToastProvider>
                  <SheetHost>
                    <ConsentPromptProvider>
                      <RootNavigator />
                      <SyncNotices />
                      <SessionMaintenance />
                      <WriteErrorNotice />
                    </ConsentPromptProvider>
                  </SheetHost>
                </ToastProvider>
              </ErrorBoundary>
            </LockGate>
          </AppTheme>
        </I18nextProvider>
      </QueryClientProvider>
    </CoreContext>
  );
}
