import { useTranslation } from 'react-i18next';
import { RowsSkeleton } from '../../components/LoadStates';
import { useFormatters } from '../../core/i18n/useFormatters';
import { useSyncDevices } from '../../core/sync/useSync';
import { Card } from '../../ui/Card';
import { Footnote } from '../../ui/Footnote';
import { Row, RowGroup } from '../../ui/Row';
import { Text } from '../../ui/Text';

function DeviceRow({ device: { isCurrent, firstSeenAt, lastSeenAt } }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const lines = [
    t('sync.devices.added', { time: formatDayAndTime(firstSeenAt) }),
    !isCurrent && t('sync.devices.lastSeen', { time: formatDayAndTime(lastSeenAt) }),
  ];
  return (
    <Row
      icon="phone"
      color={isCurrent ? 'primary' : 'violet'}
      title={t(isCurrent ? 'sync.devices.current' : 'sync.devices.other')}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
}

export function DeviceList() {
  const { t } = useTranslation();
  const { data: devices, isLoading } = useSyncDevices();
  if (isLoading) return <RowsSkeleton rowCount={1} />;
  if (!devices) {
    return (
      <Card>
        <Text variant="label" color="textSecondary">
          {t('sync.devices.unavailable')}
        </Text>
      </Card>
    );
  }
  const currentFirst = [...devices].sort((left, right) => right.isCurrent - left.isCurrent);
  return (
    <>
      <RowGroup>
        {currentFirst.map((device, index) => (
          <DeviceRow key={index} device={device} />
        ))}
      </RowGroup>
      {devices.length > 1 && <Footnote>{t('sync.devices.hint')}</Footnote>}
    </>
  );
}
