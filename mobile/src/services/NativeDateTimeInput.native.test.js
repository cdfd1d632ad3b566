import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { initializeTranslations } from '../i18n/index.js';
import NativeDateTimeInput from './NativeDateTimeInput.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

initializeTranslations({ languageTag: 'en-US', uses24HourClock: false });

function openPicker() {
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test.each([
  { mode: 'date', value: '2027-03-13', expectedInstant: '2027-03-13T12:00Z', expectedValue: '2027-03-14' },
  { mode: 'time', value: '17:00', expectedInstant: '2001-01-15T17:00Z', expectedValue: '02:30' },
])('converts a $mode to and from the picker in UTC', ({ mode, value, expectedInstant, expectedValue }) => {
  const onChange = jest.fn();
  render(<NativeDateTimeInput mode={mode} label="Start" value={value} displayText={value} onChange={onChange} />);
  const pickerProps = openPicker();
  expect(pickerProps).toMatchObject({ mode, timeZoneName: 'UTC', value: new Date(expectedInstant) });
  pickerProps.onValueChange({}, new Date('2027-03-14T02:30Z'));
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
