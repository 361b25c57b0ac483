/**
 * Renders the trigger, like the Android dialog picker. After a press on the trigger,
 * `selectDate(date)` answers the dialog and `openPickerProps` holds the picker's props.
 */
export function createFakeDatePicker() {
  const datePicker = {
    openPickerProps: null,
    Component: FakeDatePicker,
    selectDate(date) {
      if (!datePicker.openPickerProps) throw new Error('No date picker is open: press its trigger first.');
      const { onChange } = datePicker.openPickerProps;
      datePicker.openPickerProps = null;
      onChange(date);
    },
  };

  function setOpenPickerProps(props) {
    datePicker.openPickerProps = props;
  }

  function FakeDatePicker(props) {
    return props.renderTrigger(() => setOpenPickerProps(props));
  }

  return datePicker;
}
