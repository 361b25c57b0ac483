import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { DatePicker } from '../../src/services/DatePicker';
import { setPlatform } from './support/utilities';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const TODAY = new Date(2027, 2, 1);
const SELECTED_DATE = new Date(2027, 2, 8);

function renderPicker(os) {
  setPlatform(os);
  const onChange = jest.fn();
  const renderTrigger = (openPicker) => <Button title="Open" onPress={openPicker} />;
  render(
    <DatePicker
      value={TODAY}
      minimumDate={TODAY}
      language="pl"
      onChange={onChange}
      renderTrigger={renderTrigger}
    />,
  );
  return onChange;
}

test('iOS renders the inline control', () => {
  const onChange = renderPicker('ios');
  const [props] = DateTimePicker.mock.lastCall;
  props.onValueChange({}, SELECTED_DATE);

  expect(screen.queryByRole('button')).toBeNull();
  expect(props).toMatchObject({ minimumDate: TODAY, locale: 'pl' });
  expect(onChange.mock.calls).toEqual([[SELECTED_DATE]]);
});

test('Android opens the dialog from the trigger', () => {
  const onChange = renderPicker('android');
  fireEvent.press(screen.getByRole('button'));
  const [props] = DateTimePickerAndroid.open.mock.lastCall;
  props.onValueChange({}, SELECTED_DATE);

  expect(props.minimumDate).toBe(TODAY);
  expect(onChange.mock.calls).toEqual([[SELECTED_DATE]]);
});
