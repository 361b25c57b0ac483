import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RecordStateScreen } from '../../../components/LoadStates';
import { Screen } from '../../../components/Screen';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { useRecord } from '../../../core/records/useRecord';
import { Banner } from '../../../ui/Banner';
import { Card, Divider } from '../../../ui/Card';
import { Row, RowGroup } from '../../../ui/Row';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Column, Inline } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { ORDER_STYLES } from '../appearance';
import { ORDERS } from '../model/constants';
import { COLLECTION } from '../model/mapRecords';
import { FigureChanges } from './FigureChanges';

function SnapshotHeading({ label, snapshot }) {
  const { t } = useTranslation();
  const { formatDay, formatDate } = useFormatters();
  return (
    <Card accessible gap="xs" style={styles.heading}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text weight="bold">{formatDay(snapshot.createdAt)}</Text>
      <Text variant="label" color="textSecondary">
        {`${t(`family.levels.${snapshot.level}.shortName`)}\n${formatDate(snapshot.createdAt, 'time')}`}
      </Text>
    </Card>
  );
}

function SnapshotNotes({ label, notes }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text selectable color={notes ? 'text' : 'textSecondary'}>
        {notes || t('family.comparison.noNotes')}
      </Text>
    </Column>
  );
}

function RatingChange({ order, before, after }) {
  const { t } = useTranslation();
  const { formatChange } = useFormatters();
  const { icon, color } = ORDER_STYLES[order];
  const formatRating = (rating) => `${t(`family.ratings.${rating}`)} (${rating})`;
  return (
    <Row
      icon={icon}
      color={color}
      title={t(`family.orders.${order}.name`)}
      subtitle={t('family.comparison.valueChange', {
        before: formatRating(before),
        after: formatRating(after),
      })}
      trailing={<Tag text={formatChange(after - before)} />}
    />
  );
}

export function ComparisonScreen({ route }) {
  const { t } = useTranslation();
  const sources = [
    useRecord(COLLECTION, route.params.earlierId),
    useRecord(COLLECTION, route.params.laterId),
  ];
  const title = t('family.comparison.title');
  const unreadySource = sources.find(({ status }) => status !== 'ready');
  if (unreadySource) {
    const retryBoth = () => sources.forEach(({ retry }) => retry());
    return <RecordStateScreen title={title} status={unreadySource.status} onRetry={retryBoth} />;
  }

  const [earlier, later] = sources.map(({ record }) => record);
  return (
    <Screen title={title}>
      <Inline align="stretch" wraps>
        <SnapshotHeading label={t('family.comparison.earlier')} snapshot={earlier} />
        <SnapshotHeading label={t('family.comparison.later')} snapshot={later} />
      </Inline>
      {earlier.level !== later.level && <Banner message={t('family.comparison.differentLevels')} />}
      <SectionTitle title={t('family.comparison.ratings')} />
      <RowGroup>
        {ORDERS.map((order) => (
          <RatingChange key={order} order={order} before={earlier[order]} after={later[order]} />
        ))}
      </RowGroup>
      <SectionTitle title={t('family.snapshot.notes')} />
      <Card>
        <SnapshotNotes label={t('family.comparison.earlier')} notes={earlier.notes} />
        <Divider />
        <SnapshotNotes label={t('family.comparison.later')} notes={later.notes} />
      </Card>
      <SectionTitle title={t('family.comparison.figures')} />
      <FigureChanges earlierFigures={earlier.figures} laterFigures={later.figures} />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1, maxWidth: '100%' } });
