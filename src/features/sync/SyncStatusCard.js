import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsPremium, useRequirePremium } from '../../components/usePremium';
import { useCore } from '../../core/CoreContext';
import { useTimeAgo } from '../../core/sync/useTimeAgo';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, FILL, Inline } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Tile } from '../../ui/Tile';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getErrorKey } from './errorMessages';

const TRANSIENT_ERROR_ICONS = { offline: 'offline', rate_limited: 'history', daily_limit_reached: 'history' };

/** Returns the tile, and the names of the title and the message, for the state of highest priority. */
function describeStatus({ isRunning, errorCode, queuedCount, lastSyncedAt }, isPremium) {
  if (!isPremium)
    return { icon: 'pause', color: 'moderate', name: 'paused', messageKey: 'sync.status.pausedMessage' };
  if (isRunning) return { icon: 'refresh', color: 'primary', name: 'syncing' };
  if (errorCode) {
    const icon = TRANSIENT_ERROR_ICONS[errorCode];
    const appearance = icon
      ? { icon, color: 'moderate', name: 'waiting' }
      : { icon: 'alert', color: 'danger', name: 'failed' };
    return { ...appearance, messageKey: getErrorKey(errorCode) };
  }
  if (queuedCount > 0 || !lastSyncedAt) return { icon: 'history', color: 'primary', name: 'waiting' };
  return { icon: 'check', color: 'low', name: 'upToDate' };
}

function TransferProgress({ progress: { phase, count, total } }) {
  const { t } = useTranslation();
  const isUpload = phase === 'upload';
  const label = isUpload
    ? t('sync.status.uploaded', { sent: count, total })
    : t('sync.status.downloaded', { count });
  return (
    <Column gap="sm">
      {isUpload && <ProgressBar fraction={count / total} />}
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

export function SyncStatusCard() {
  const { t } = useTranslation();
  const { sync } = useCore();
  const status = useStore(sync.status);
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  const timeAgo = useTimeAgo(status.lastSyncedAt);
  const { icon, color, name, messageKey } = describeStatus(status, isPremium);
  const title = t(`sync.status.${name}`);
  const { progress, queuedCount, undecryptableCount, rejectedCount } = status;
  const skippedMessages = [
    undecryptableCount > 0 && t('sync.status.undecryptable', { count: undecryptableCount }),
    rejectedCount > 0 && t('sync.status.rejected', { count: rejectedCount }),
  ].filter(Boolean);
  useAnnouncement(title);

  return (
    <>
      <Card>
        <Inline gap="md">
          <Tile icon={icon} color={color} />
          <Column gap="xs" style={FILL}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text variant="label" color="textSecondary">
              {timeAgo ? t('sync.status.lastSync', { time: timeAgo }) : t('sync.status.neverSynced')}
            </Text>
          </Column>
        </Inline>
        {messageKey && <Text variant="label">{t(messageKey)}</Text>}
        {progress && <TransferProgress progress={progress} />}
        {!progress && queuedCount > 0 && (
          <Inline>
            <Tag text={t('sync.status.queued', { count: queuedCount })} />
          </Inline>
        )}
        {isPremium ? (
          <Button label={t('sync.status.syncNow')} isBusy={status.isRunning} onPress={() => sync.syncNow()} />
        ) : (
          <Button label={t('common.seePremium')} onPress={() => requirePremium('sync')} />
        )}
      </Card>
      {skippedMessages.length > 0 && (
        <Banner icon="alert" color="moderate" message={skippedMessages.join('\n\n')} />
      )}
    </>
  );
}
