import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../core/settings/useSetting';
import { useSyncDevices, useSyncStatus } from '../core/sync/useSync';
import { useTimeAgo } from '../core/sync/useTimeAgo';
import { Row } from '../ui/Row';
import { useIsPremium } from './usePremium';

const ACTIONABLE_ERROR_CODES = ['storage', 'sync_group_full'];

function useSubtitle() {
  const { t } = useTranslation();
  const isEnabled = useSetting('syncEnabled');
  const isPremium = useIsPremium();
  const isDeletionPending = useSyncStatus('isDeletionPending');
  const errorCode = useSyncStatus('errorCode');
  const timeAgo = useTimeAgo(useSyncStatus('lastSyncedAt'));
  const { data: devices } = useSyncDevices();

  if (!isEnabled) return t(isDeletionPending ? 'sync.deletion.pendingTitle' : 'sync.row.off');
  if (!isPremium) return t('sync.status.paused');
  if (ACTIONABLE_ERROR_CODES.includes(errorCode)) return t('sync.row.needsAttention');
  const deviceCount = devices && t('sync.row.deviceCount', { count: devices.length });
  return [t('sync.row.encrypted'), deviceCount, timeAgo].filter(Boolean).join(' · ');
}

export function SyncSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = useSubtitle();
  return (
    <Row
      icon="cloud"
      title={t('sync.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
