function formatInputDate(date) {
  if (!date) return undefined;
  const padNumber = (number, length) => String(number).padStart(length, '0');
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1, 2)}-${padNumber(date.getDate(), 2)}`;
}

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
    // A date-time string without an offset is parsed in the local time zone.
    if (target.validity.valid) onChange(new Date(`${target.value}T12:00`));
  }

  return (
    <input
      type="date"
      required
      aria-label={accessibilityLabel}
      lang={language}
      value={formatInputDate(value)}
      min={formatInputDate(minimumDate)}
      max={formatInputDate(maximumDate)}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme: props.colorScheme, accentColor: props.accentColor }}
    />
  );
}
