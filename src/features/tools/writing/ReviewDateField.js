import { useTranslation } from 'react-i18next';
import { useServices } from '../../../core/CoreContext';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { addLocalDays, fromLocalDateKey, toLocalDateKey } from '../../../core/utilities/localDate';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useToday } from '../useToday';

const SHORTCUTS = [
  { labelKey: 'common.today', dayCount: 0 },
  { labelKey: 'tools.realityTest.tomorrow', dayCount: 1 },
  { labelKey: 'tools.realityTest.nextWeek', dayCount: 7 },
];

/** Chooses a local date (`YYYY-MM-DD`) from today on. A `value` that has passed stays selectable. */
export function ReviewDateField({ value, onChange }) {
  const { t, i18n } = useTranslation();
  const { Component: DatePicker } = useServices().datePicker;
  const { formatDate } = useFormatters();
  const { scheme, colors } = useTheme();
  const todayKey = useToday();
  const date = fromLocalDateKey(value);
  const label = t('tools.realityTest.reviewDate');
  const options = SHORTCUTS.map(({ labelKey, dayCount }) => ({
    label: t(labelKey),
    value: toLocalDateKey(addLocalDays(fromLocalDateKey(todayKey), dayCount)),
  }));

  const renderTrigger = (openPicker) => (
    <Button
      label={formatDate(date)}
      accessibilityLabel={`${label}, ${formatDate(date)}`}
      icon="calendar"
      variant="tinted"
      isSmall
      onPress={openPicker}
    />
  );

  return (
    <Card>
      <Inline justify="space-between" wraps>
        <Text weight="bold">{label}</Text>
        <DatePicker
          value={date}
          minimumDate={fromLocalDateKey(value < todayKey ? value : todayKey)}
          accessibilityLabel={label}
          language={i18n.language}
          colorScheme={scheme}
          accentColor={colors.primary}
          renderTrigger={renderTrigger}
          onChange={(selectedDate) => onChange(toLocalDateKey(selectedDate))}
        />
      </Inline>
      <SegmentedControl isOnCard label={label} options={options} value={value} onChange={onChange} />
    </Card>
  );
}
