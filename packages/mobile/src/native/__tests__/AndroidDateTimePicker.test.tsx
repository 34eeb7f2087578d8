import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from '../AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const MONDAY_NOON = new Date('2026-06-01T12:00');
const TUESDAY_NOON = new Date('2026-06-02T12:00');
const TUESDAY_EVENING = new Date('2026-06-02T19:30');

function renderPicker(range = {}) {
  const props = {
    initialValue: MONDAY_NOON,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...range,
  };
  render(<AndroidDateTimePicker {...props} />);
  return props;
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function chooseValue(value) {
  getOpenDialog().onValueChange({}, value);
}

beforeEach(() => jest.clearAllMocks());

it('opens the date dialog first', () => {
  renderPicker();

  expect(getOpenDialog()).toMatchObject({ mode: 'date', value: MONDAY_NOON });
});

it("opens the time dialog on the chosen day, in the phone's clock format", () => {
  renderPicker();

  chooseValue(TUESDAY_NOON);

  expect(getOpenDialog()).toMatchObject({
    mode: 'time',
    value: TUESDAY_NOON,
    is24Hour: true,
  });
});

it('confirms only after the time dialog', () => {
  const { onConfirm } = renderPicker();

  chooseValue(TUESDAY_NOON);
  chooseValue(TUESDAY_EVENING);

  expect(onConfirm.mock.calls).toEqual([[TUESDAY_EVENING]]);
});

it.each([
  ['minimumDate', new Date('2026-06-02T08:00')],
  ['maximumDate', TUESDAY_EVENING],
])('clamps the chosen time to %s', (limitName, chosenTime) => {
  const { onConfirm } = renderPicker({ [limitName]: TUESDAY_NOON });

  chooseValue(TUESDAY_NOON);
  chooseValue(chosenTime);

  expect(onConfirm).toHaveBeenCalledWith(TUESDAY_NOON);
});

it('cancels when the date dialog is dismissed', () => {
  const { onCancel } = renderPicker();

  getOpenDialog().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('cancels when the time dialog is dismissed', () => {
  const { onCancel } = renderPicker();
  chooseValue(TUESDAY_NOON);

  getOpenDialog().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('does not reset the dialog when its parent renders again', () => {
  const props = renderPicker();

  screen.rerender(
    <AndroidDateTimePicker
      {...props}
      initialValue={TUESDAY_NOON}
      onConfirm={jest.fn()}
    />
  );

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('closes its dialogs when unmounted', () => {
  renderPicker();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([
    ['date'],
    ['time'],
  ]);
});
