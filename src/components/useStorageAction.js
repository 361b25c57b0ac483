import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../ui/Toast';

/**
 * Returns `runStorageAction(action)`, which awaits a write and resolves with its result (true when it has
 * none). When the write fails it tells the user and resolves with null.
 */
export function useStorageAction() {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    async (action) => {
      try {
        return (await action()) ?? true;
      } catch (error) {
        showToast({
          icon: 'alert',
          message: t(error.code === 'deleted' ? 'common.missingMessage' : 'common.saveFailed'),
        });
        return null;
      }
    },
    [showToast, t],
  );
}
