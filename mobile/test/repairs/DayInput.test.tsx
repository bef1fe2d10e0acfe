import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DayInput } from '../../src/components/ui/DayInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

test('the picker gets and gives days of the device’s calendar, at any time of day', () => {
  const onChange = jest.fn();
  render(<DayInput label="Day" value="2027-03-10" earliest="2027-03-09" onChange={onChange} />);
  if (Platform.OS === 'android') fireEvent.press(screen.getByRole('button'));
  const opener = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  const [picker] = (opener as jest.Mock).mock.lastCall;

  expect(picker).toMatchObject({ value: new Date(2027, 2, 10), minimumDate: new Date(2027, 2, 9) });
  picker.onValueChange({}, new Date(2027, 2, 12, 0, 15));
  picker.onValueChange({}, new Date(2027, 2, 12, 23, 45));
  expect(onChange.mock.calls).toEqual([['2027-03-12'], ['2027-03-12']]);
});
