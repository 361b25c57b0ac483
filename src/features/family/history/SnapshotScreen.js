import { useTranslation } from 'react-i18next';
import { RecordScreen } from '../../../components/RecordScreen';
import { SafetyCard } from '../../../components/safety/SafetyCard';
import { useSafetyFlags } from '../../../components/safety/useSafetyFlags';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { Card } from '../../../ui/Card';
import { Intro } from '../../../ui/Intro';
import { Row, RowGroup } from '../../../ui/Row';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Text } from '../../../ui/Text';
import { Tile } from '../../../ui/Tile';
import { ORDER_STYLES } from '../appearance';
import { FigureView, useListPreference } from '../FigureView';
import { ORDERS } from '../model/constants';
import { COLLECTION } from '../model/mapRecords';
import { ReflectionCard } from '../reading/ReflectionCard';

function SnapshotContent({ snapshot }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const [isListShown, setIsListShown] = useListPreference();
  const detectedFlags = useSafetyFlags(snapshot.notes);
  return (
    <>
      <Intro
        title={t(`family.levels.${snapshot.level}.name`)}
        message={formatDayAndTime(snapshot.createdAt)}
      />
      <RowGroup>
        {ORDERS.map((order) => (
          <Row
            key={order}
            leading={<Tile text={snapshot[order]} color={ORDER_STYLES[order].color} />}
            title={t(`family.orders.${order}.name`)}
            subtitle={t(`family.ratings.${snapshot[order]}`)}
          />
        ))}
      </RowGroup>
      {Boolean(snapshot.notes) && (
        <>
          <SectionTitle title={t('family.snapshot.notes')} />
          <Card>
            <Text selectable>{snapshot.notes}</Text>
          </Card>
        </>
      )}
      <SafetyCard flags={[...detectedFlags, ...snapshot.safetyFlags]} />
      {Boolean(snapshot.aiReflection) && <ReflectionCard text={snapshot.aiReflection} />}
      <SectionTitle title={t('family.snapshot.figures')} />
      <FigureView figures={snapshot.figures} isListShown={isListShown} onChangeView={setIsListShown} />
    </>
  );
}

export function SnapshotScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordScreen
      collection={COLLECTION}
      id={route.params.snapshotId}
      title={t('family.snapshot.title')}
      deleteTitle={t('family.snapshot.deleteTitle')}
      deleteMessage={t('family.snapshot.deleteMessage')}
    >
      {(snapshot) => <SnapshotContent snapshot={snapshot} />}
    </RecordScreen>
  );
}
