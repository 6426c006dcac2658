import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { DateTimePicker } from '../../../adapters/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../../../components/Button', () => ({ Button: () => null }));
jest.mock('../../../components/Sheet', () => ({
  Sheet: ({ isVisible, children }) => isVisible && children,
}));

/** Opens the picker and returns the props that the platform's native picker received. */
function openPicker(props) {
  render(
    <DateTimePicker label="Start" {...props}>
      {(onPress) => <Button title="Open" onPress={onPress} />}
    </DateTimePicker>,
  );
  fireEvent.press(screen.getByRole('button'));
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType(NativePicker).props;
}

test('the date picker opens on the given local date', () => {
  const { value } = openPicker({ mode: 'date', value: '2027-03-28' });
  expect(value).toEqual(new Date(2027, 2, 28, 12));
});

test('the date picker receives the allowed range', () => {
  const pickerProps = openPicker({
    mode: 'date',
    value: '2027-03-16',
    minimumValue: '2027-03-01',
    maximumValue: '2027-03-31',
  });
  expect([pickerProps.minimumDate.getDate(), pickerProps.maximumDate.getDate()]).toEqual([1, 31]);
});

test.each([
  ['date', '2027-03-16', '2027-04-02'],
  ['time', '18:30', '07:05'],
])('a picked %s is reported as a local string', (mode, value, expectedValue) => {
  const onChange = jest.fn();
  const { onValueChange } = openPicker({ mode, value, onChange });
  act(() => onValueChange({}, new Date(2027, 3, 2, 7, 5)));
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
