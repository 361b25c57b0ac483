import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../core/sync/SyncError';
import { useToast } from '../../ui/Toast';
import { getErrorKey } from './errorMessages';

/**
 * Returns `{runCommand, isBusy}`. `runCommand(task)` is ignored while another task runs, so a double tap
 * creates one code. A failure's message goes to `onFailure`, or else to a toast.
 */
export function useSyncCommand(onFailure) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isBusyRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (task) => task(),
    onError(error) {
      if (error.code === 'cancelled') return;
      const message = t(getErrorKey(getErrorCode(error)));
      if (onFailure) onFailure(message);
      else showToast({ icon: 'alert', message });
    },
    onSettled() {
      isBusyRef.current = false;
    },
  });

  function runCommand(task) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    mutate(task);
  }

  return { runCommand, isBusy: isPending };
}
