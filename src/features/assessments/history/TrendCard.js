import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { Card } from '../../../ui/Card';
import { LineChart } from '../../../ui/LineChart';
import { Text } from '../../../ui/Text';
import { AREAS } from '../areas';

const MAX_POINT_COUNT = 12;
const TICKS = [0, 50, 100];

/** The latest totals among `results`, which are of one area and newest first. */
export function TrendCard({ results }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { area } = results[0];
  const points = results.slice(0, MAX_POINT_COUNT).reverse();
  const scores = points.map(({ total, completedAt }) => `${total} (${formatDay(completedAt)})`).join(', ');
  return (
    <Card>
      <Text role="heading" weight="bold">
        {t(`assessments.areas.${area}`)}
      </Text>
      <LineChart
        label={t('assessments.history.trendLabel', { scores })}
        ticks={TICKS}
        startLabel={formatDay(points[0].completedAt)}
        endLabel={formatDay(results[0].completedAt)}
        series={[{ color: AREAS[area].color, values: points.map(({ total }) => total) }]}
      />
      <Text variant="caption" color="textSecondary">
        {t('assessments.history.trendHint')}
      </Text>
    </Card>
  );
}
