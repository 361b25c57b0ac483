import { useTranslation } from 'react-i18next';
import { DateControl } from '../../../components/DateControl';
import { addLocalDays, fromLocalDateKey, toLocalDateKey } from '../../../core/utilities/localDate';
import { Card } from '../../../ui/Card';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useToday } from '../useToday';

const SHORTCUTS = [
  { labelKey: 'common.today', dayCount: 0 },
  { labelKey: 'tools.realityTest.tomorrow', dayCount: 1 },
  { labelKey: 'tools.realityTest.nextWeek', dayCount: 7 },
];

/** Chooses a local date (`YYYY-MM-DD`) from today on. A `value` that has passed stays selectable. */
export function ReviewDateField({ value, onChange }) {
  const { t } = useTranslation();
  const todayKey = useToday();
  const label = t('tools.realityTest.reviewDate');
  const options = SHORTCUTS.map(({ labelKey, dayCount }) => ({
    label: t(labelKey),
    value: toLocalDateKey(addLocalDays(fromLocalDateKey(todayKey), dayCount)),
  }));

  return (
    <Card>
      <Inline justify="space-between" wraps>
        <Text weight="bold">{label}</Text>
        <DateControl
          value={fromLocalDateKey(value)}
          minimumDate={fromLocalDateKey(value < todayKey ? value : todayKey)}
          label={label}
          onChange={(selectedDate) => onChange(toLocalDateKey(selectedDate))}
        />
      </Inline>
      <SegmentedControl isOnCard label={label} options={options} value={value} onChange={onChange} />
    </Card>
  );
}
