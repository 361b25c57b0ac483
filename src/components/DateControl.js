import { useTranslation } from 'react-i18next';
import { useServices } from '../core/CoreContext';
import { useFormatters } from '../core/i18n/useFormatters';
import { Button } from '../ui/Button';
import { useTheme } from '../ui/theme';

/** The device's date picker, in the app's language and theme. Further props are `DatePickerProps`. */
export function DateControl({ label, ...pickerProps }) {
  const { i18n } = useTranslation();
  const { Component: DatePicker } = useServices().datePicker;
  const { colors, scheme } = useTheme();
  const dateText = useFormatters().formatDate(pickerProps.value);
  const renderTrigger = (openPicker) => (
    <Button
      label={dateText}
      accessibilityLabel={`${label}, ${dateText}`}
      variant="tinted"
      isSmall
      onPress={openPicker}
    />
  );
  return (
    <DatePicker
      {...pickerProps}
      accessibilityLabel={label}
      language={i18n.language}
      colorScheme={scheme}
      accentColor={colors.primary}
      renderTrigger={renderTrigger}
    />
  );
}
