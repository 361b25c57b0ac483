import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useExclusiveAction } from '../../components/useExclusiveAction';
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
  const runExclusively = useExclusiveAction();
  const { mutateAsync, isPending } = useMutation({ mutationFn: (task) => task() });

  function reportFailure(error) {
    if (error.code === 'cancelled') return;
    const message = t(getErrorKey(getErrorCode(error)));
    if (onFailure) onFailure(message);
    else showToast({ icon: 'alert', message });
  }

  const runCommand = (task) => runExclusively(() => mutateAsync(task).catch(reportFailure));
  return { runCommand, isBusy: isPending };
}
