import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { Card } from '../../../ui/Card';
import { Footnote } from '../../../ui/Footnote';
import { LineChart } from '../../../ui/LineChart';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { ORDER_STYLES } from '../appearance';
import { ORDERS, RATINGS } from '../model/constants';

export const MAX_POINT_COUNT = 30;

function LegendItem({ name, color, dashIntervals }) {
  const { colors } = useTheme();
  return (
    <Inline gap="xs">
      <Svg width={28} height={4}>
        <Line
          x1={2}
          x2={26}
          y1={2}
          y2={2}
          stroke={colors[color]}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray={dashIntervals}
        />
      </Svg>
      <Text variant="caption" color="textSecondary">
        {name}
      </Text>
    </Inline>
  );
}

/** The three orders across `snapshots` (summaries of one level, newest first). */
export function OrdersChart({ snapshots, isSettled }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const points = snapshots.slice(0, MAX_POINT_COUNT).reverse();
  const [first, last] = [points[0], points[points.length - 1]];
  const series = ORDERS.map((order) => ({
    ...ORDER_STYLES[order],
    order,
    name: t(`family.orders.${order}.name`),
    values: points.map((snapshot) => snapshot[order]),
  }));
  const describeSeries = ({ order, name }) =>
    t('family.history.chartSeries', { order: name, first: first[order], last: last[order] });

  return (
    <Card>
      <Text role="heading" variant="lead" weight="bold">
        {t('family.history.chartTitle')}
      </Text>
      {first ? (
        <>
          <LineChart
            label={series.map(describeSeries).join(' ')}
            series={series}
            ticks={RATINGS}
            startLabel={formatDate(first.date, 'shortDay')}
            endLabel={formatDate(last.date, 'shortDay')}
          />
          <Inline aria-hidden wraps gap="md" justify="center">
            {series.map(({ order, name, color, dashIntervals }) => (
              <LegendItem key={order} name={name} color={color} dashIntervals={dashIntervals} />
            ))}
          </Inline>
        </>
      ) : (
        isSettled && <Text color="textSecondary">{t('family.history.chartEmpty')}</Text>
      )}
      {snapshots.length > MAX_POINT_COUNT && (
        <Footnote>{t('family.history.chartLatest', { limit: MAX_POINT_COUNT })}</Footnote>
      )}
    </Card>
  );
}
