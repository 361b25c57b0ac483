import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Column, Inline, SHRINK } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { ORDER_STYLES } from '../appearance';
import { RATINGS } from '../model/constants';

const getRatingLabel = (t, order, rating) =>
  t('family.ratingLabel', {
    order: t(`family.orders.${order}.name`),
    rating,
    meaning: t(`family.ratings.${rating}`),
  });

/** One order's guiding question and its scale. `isMissing` marks it after an attempt to go on without it. */
export function RatingCard({ level, order, rating, isMissing, onChange }) {
  const { t } = useTranslation();
  const { icon, color } = ORDER_STYLES[order];
  const question = t(`family.levels.${level}.${order}`);
  const options = RATINGS.map((value) => ({
    value,
    label: String(value),
    accessibilityLabel: getRatingLabel(t, order, value),
  }));
  const renderEndLabel = (value, align) => (
    <Text variant="caption" color="textSecondary" align={align} style={SHRINK}>
      {t(`family.ratings.${value}`)}
    </Text>
  );

  return (
    <Card>
      <Inline wraps justify="space-between">
        <Inline>
          <Icon name={icon} size={22} color={color} />
          <Text role="heading" variant="lead" weight="bold">
            {t(`family.orders.${order}.name`)}
          </Text>
        </Inline>
        {rating ? (
          <Tag text={t(`family.ratings.${rating}`)} />
        ) : (
          <Tag text={t('family.reading.unanswered')} color={isMissing ? 'danger' : 'textSecondary'} />
        )}
      </Inline>
      <Text>{question}</Text>
      <Column gap="xs">
        <SegmentedControl label={question} options={options} value={rating} onChange={onChange} isOnCard />
        <Inline aria-hidden justify="space-between">
          {renderEndLabel(RATINGS[0], 'left')}
          {renderEndLabel(RATINGS[RATINGS.length - 1], 'right')}
        </Inline>
      </Column>
    </Card>
  );
}
