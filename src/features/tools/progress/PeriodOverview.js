import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { fromLocalDateKey } from '../../../core/utilities/localDate';
import { Card } from '../../../ui/Card';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { ActivityChart, IntensityChart } from './charts';
import { computeStatistics, PERIODS } from './statistics';

function Total({ value, unit, label = `${value} ${unit}` }) {
  return (
    <Card accessible role="group" aria-label={label} style={styles.total}>
      <Text variant="headline">{value}</Text>
      <Text variant="label" color="textSecondary">
        {unit}
      </Text>
    </Card>
  );
}

export const PeriodOverview = memo(function PeriodOverview({ summaries, periodName, todayKey }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatChange } = useFormatters();
  const statistics = computeStatistics(summaries, periodName, fromLocalDateKey(todayKey));
  const { sessionCount, minuteCount, intensityChange, buckets } = statistics;
  const change = intensityChange === null ? null : formatChange(intensityChange);
  const formatBucket = (bucket) => formatDate(bucket.startDate, PERIODS[periodName].dateFormat);

  return (
    <>
      <Inline align="stretch" wraps>
        <Total
          value={formatNumber(sessionCount)}
          unit={t('tools.progress.sessionUnit', { count: sessionCount })}
        />
        <Total
          value={formatNumber(minuteCount)}
          unit={t('tools.progress.minuteUnit', { count: minuteCount })}
        />
        <Total
          value={change ?? '–'}
          unit={t('tools.progress.intensityUnit')}
          label={t('tools.progress.intensityChange', { change: change ?? t('tools.intensity.unrated') })}
        />
      </Inline>
      {sessionCount > 0 && <IntensityChart buckets={buckets} formatBucket={formatBucket} />}
      <ActivityChart buckets={buckets} formatBucket={formatBucket} />
    </>
  );
});

const styles = StyleSheet.create({
  total: { flexGrow: 1, minWidth: '28%', gap: 0, paddingRight: SPACING.sm },
});
