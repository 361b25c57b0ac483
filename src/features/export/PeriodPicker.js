import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { DateControl } from '../../components/DateControl';
import { useFormatters } from '../../core/i18n/useFormatters';
import { Icon } from '../../ui/Icon';
import { Row, RowGroup } from '../../ui/Row';

const PRESET_DAY_COUNTS = [7, 30, 90];

function DateRow(props) {
  return <Row title={props.label} trailing={<DateControl {...props} />} />;
}

/** `period` is a number of recent days, `all` or `custom`; `range` is its `{start, end}`. */
export function PeriodPicker({ period, range, onChangePeriod, onChangeRange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { start, end } = range;
  const options = [
    ...PRESET_DAY_COUNTS.map((count) => ({ value: count, title: t('export.period.lastDays', { count }) })),
    ...['all', 'custom'].map((value) => ({ value, title: t(`export.period.${value}`) })),
  ];
  const isCustom = period === 'custom';

  return (
    <>
      <RowGroup>
        <Row
          icon="calendar"
          title={options.find(({ value }) => value === period).title}
          subtitle={t('export.period.range', { start: formatDate(start), end: formatDate(end) })}
          trailing={<Icon name="chevronDown" size={20} color="textSecondary" />}
          onPress={() => setIsSheetOpen(true)}
        />
        {isCustom && (
          <DateRow
            label={t('export.period.from')}
            value={start}
            maximumDate={end}
            onChange={(date) => onChangeRange({ start: date, end })}
          />
        )}
        {isCustom && (
          <DateRow
            label={t('export.period.to')}
            value={end}
            minimumDate={start}
            onChange={(date) => onChangeRange({ start, end: date })}
          />
        )}
      </RowGroup>
      <ChoiceSheet
        isOpen={isSheetOpen}
        title={t('export.period.label')}
        options={options}
        value={period}
        onChange={onChangePeriod}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
