import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from '@/platform/adapters/AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const BOOKED = new Date('2027-01-07T07:30Z');
const OTHER_DAY = new Date('2027-01-09T07:30Z');
const OTHER_TIME = new Date('2027-01-09T11:00Z');

beforeEach(() => jest.clearAllMocks());

const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

function openPicker(mode) {
  const props = {
    mode,
    value: BOOKED,
    timeZone: 'Africa/Nairobi',
    onPick: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<AndroidDatePicker {...props} />);
  return props;
}

test('a day takes one dialog', () => {
  const { onPick } = openPicker('date');

  dialog().onValueChange({}, OTHER_DAY);

  expect(onPick).toHaveBeenCalledWith(OTHER_DAY);
});

test("a moment takes a day and then a time, on the company's clock", () => {
  const { onPick } = openPicker('datetime');

  dialog().onValueChange({}, OTHER_DAY);
  dialog().onValueChange({}, OTHER_TIME);

  expect(DateTimePickerAndroid.open.mock.calls.flat()).toMatchObject([
    { mode: 'date', value: BOOKED, timeZoneName: 'Africa/Nairobi' },
    { mode: 'time', value: OTHER_DAY, timeZoneName: 'Africa/Nairobi' },
  ]);
  expect(onPick.mock.calls).toEqual([[OTHER_TIME]]);
});

test('cancelling the time drops the day too', () => {
  const { onPick, onCancel } = openPicker('datetime');
  dialog().onValueChange({}, OTHER_DAY);

  dialog().onDismiss();

  expect(onCancel).toHaveBeenCalled();
  expect(onPick).not.toHaveBeenCalled();
});

test('a form that renders again does not open a second dialog', () => {
  const props = openPicker('date');

  screen.rerender(<AndroidDatePicker {...props} value={new Date(BOOKED)} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the dialog leaves with its form, which is not a cancel', () => {
  const { onCancel } = openPicker('date');
  DateTimePickerAndroid.dismiss.mockImplementationOnce(dialog().onDismiss);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  expect(onCancel).not.toHaveBeenCalled();
});
