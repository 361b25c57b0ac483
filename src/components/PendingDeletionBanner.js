import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../core/sync/useSync';
import { Banner } from '../ui/Banner';

/** Shown until the server has confirmed every queued deletion of a cloud copy. */
export function PendingDeletionBanner() {
  const { t } = useTranslation();
  if (!useSyncStatus('isDeletionPending')) return null;
  return (
    <Banner
      icon="cloud"
      color="moderate"
      title={t('sync.deletion.pendingTitle')}
      message={t('sync.deletion.pendingMessage')}
    />
  );
}
