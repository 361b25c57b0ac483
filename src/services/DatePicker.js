import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/** @param {import('../core/services/contract').DatePickerProps} props */
export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  accessibilityLabel,
  language,
  colorScheme,
  accentColor,
  renderTrigger,
}) {
  const pickerProps = {
    mode: 'date',
    value,
    minimumDate,
    maximumDate,
    onValueChange: (_event, date) => onChange(date),
  };

  if (Platform.OS === 'android') return renderTrigger(() => DateTimePickerAndroid.open(pickerProps));

  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={accessibilityLabel}
      locale={language}
      themeVariant={colorScheme}
      accentColor={accentColor}
    />
  );
}
