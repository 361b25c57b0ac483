import { fromLocalDateKey, toLocalDateKey } from '../../src/core/utilities/localDate';

const INPUT_STYLE = {
  boxSizing: 'border-box',
  minHeight: 44,
  padding: '0 12px',
  border: 0,
  borderRadius: 12,
  background: 'rgba(127, 127, 127, 0.16)',
  font: '600 16px system-ui, sans-serif',
};

/** An inline control, like the compact iOS picker, so `renderTrigger` is unused. */
export function DateInput(props) {
  const { value, minimumDate, maximumDate, onChange, accessibilityLabel, language } = props;

  function handleChange({ target }) {
    if (target.validity.valid) onChange(fromLocalDateKey(target.value));
  }

  return (
    <input
      type="date"
      required
      aria-label={accessibilityLabel}
      lang={language}
      value={toLocalDateKey(value)}
      min={minimumDate && toLocalDateKey(minimumDate)}
      max={maximumDate && toLocalDateKey(maximumDate)}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme: props.colorScheme, accentColor: props.accentColor }}
    />
  );
}
