import { Circle, Group, Line, RoundedRect } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/Card';
import { withOpacity } from '../../../ui/colors';
import { ChartFrame } from '../../../ui/LineChart';
import { Inline } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';

const INTENSITY_TICKS = [0, 50, 100];
const MAX_MARKER_RADIUS = 6;
const MAX_BAR_WIDTH = 20;
const OUTLINE_WIDTH = 2;

/**
 * A card that draws `renderBucket(bucket, {x, slotWidth, getY})` for each bucket that passes `hasData`,
 * or else shows `emptyMessage`. `describeBucket(bucket, date)` is a bucket's text equivalent.
 */
function BucketChart({
  title,
  legend,
  emptyMessage,
  ticks,
  buckets,
  formatBucket,
  hasData,
  describeBucket,
  renderBucket,
}) {
  const descriptions = buckets.filter(hasData).map((bucket) => describeBucket(bucket, formatBucket(bucket)));

  function renderBuckets({ getX, getY }) {
    const slotWidth = (getX(1) - getX(0)) / buckets.length;
    return buckets.map(
      (bucket, index) =>
        hasData(bucket) && (
          <Group key={bucket.startDate}>
            {renderBucket(bucket, { x: getX((index + 0.5) / buckets.length), slotWidth, getY })}
          </Group>
        ),
    );
  }

  return (
    <Card>
      <Inline justify="space-between" wraps>
        <Text role="heading" weight="bold">
          {title}
        </Text>
        {descriptions.length > 0 && legend}
      </Inline>
      {descriptions.length > 0 ? (
        <ChartFrame
          label={[title, ...descriptions].join('. ')}
          ticks={ticks}
          startLabel={formatBucket(buckets[0])}
          endLabel={formatBucket(buckets[buckets.length - 1])}
        >
          {renderBuckets}
        </ChartFrame>
      ) : (
        <Text variant="label" color="textSecondary">
          {emptyMessage}
        </Text>
      )}
    </Card>
  );
}

/** A ring for the mean rating before, and a dot for the one after. */
export function IntensityChart(props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unrated = t('tools.intensity.unrated');

  function renderBucket({ before, after, isPaired }, { x, slotWidth, getY }) {
    const radius = Math.min(slotWidth / 2 - 0.5, MAX_MARKER_RADIUS);
    const getPoint = (value) => ({ x, y: getY(value) });
    const connectorColor = withOpacity(colors.primary, 0.18);
    return (
      <>
        {isPaired && (
          <Line p1={getPoint(before)} p2={getPoint(after)} strokeWidth={radius * 2} color={connectorColor} />
        )}
        {after !== null && <Circle c={getPoint(after)} r={radius} color={colors.primary} />}
        {before !== null && (
          <Circle
            c={getPoint(before)}
            r={radius - OUTLINE_WIDTH / 2}
            color={colors.high}
            style="stroke"
            strokeWidth={OUTLINE_WIDTH}
          />
        )}
      </>
    );
  }

  return (
    <BucketChart
      {...props}
      title={t('tools.progress.intensity')}
      legend={
        <Inline aria-hidden gap="xs">
          <Tag text={`○ ${t('tools.progress.before')}`} color="high" />
          <Tag text={`● ${t('tools.progress.after')}`} />
        </Inline>
      }
      emptyMessage={t('tools.progress.noIntensity')}
      ticks={INTENSITY_TICKS}
      hasData={({ before, after }) => before !== null || after !== null}
      describeBucket={({ before, after }, date) =>
        t('tools.progress.intensityPoint', { date, before: before ?? unrated, after: after ?? unrated })
      }
      renderBucket={renderBucket}
    />
  );
}

export function ActivityChart(props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const middleTick = Math.ceil(Math.max(1, ...props.buckets.map((bucket) => bucket.sessionCount)) / 2);

  function renderBucket({ sessionCount }, { x, slotWidth, getY }) {
    const width = Math.min(slotWidth * 0.7, MAX_BAR_WIDTH);
    const y = getY(sessionCount);
    return (
      <RoundedRect x={x - width / 2} y={y} width={width} height={getY(0) - y} r={4} color={colors.violet} />
    );
  }

  return (
    <BucketChart
      {...props}
      title={t('tools.progress.activity')}
      emptyMessage={t('tools.progress.noActivity')}
      ticks={[0, middleTick, middleTick * 2]}
      hasData={(bucket) => bucket.sessionCount > 0}
      describeBucket={({ sessionCount }, date) =>
        t('tools.progress.activityPoint', { date, count: sessionCount })
      }
      renderBucket={renderBucket}
    />
  );
}
