import { PortalProvider } from '@gorhom/portal';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { IosDateTimePicker } from '../IosDateTimePicker';

const MONDAY_NOON = new Date('2026-06-01T12:00');
const TUESDAY_EVENING = new Date('2026-06-02T19:30');

// Fake timers prevent the sheet's animation from rendering between assertions.
jest.useFakeTimers();

async function renderPicker(range = {}) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderAsync(
    <IosDateTimePicker
      title="Starts"
      initialValue={MONDAY_NOON}
      {...range}
      {...callbacks}
    />,
    { wrapper: PortalProvider }
  );
  return callbacks;
}

function chooseValue(value) {
  fireEvent(screen.getByTestId('date-time-picker'), 'change', {
    nativeEvent: { timestamp: value.getTime() },
  });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('confirms the chosen value on Done', async () => {
  const { onConfirm } = await renderPicker();

  chooseValue(TUESDAY_EVENING);
  pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[TUESDAY_EVENING]]);
});

it('discards the chosen value on Cancel', async () => {
  const { onConfirm, onCancel } = await renderPicker();

  chooseValue(TUESDAY_EVENING);
  pressButton('Cancel');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('confirms minimumDate when the initial value is earlier', async () => {
  const { onConfirm } = await renderPicker({ minimumDate: TUESDAY_EVENING });

  pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith(TUESDAY_EVENING);
});

it('disables enableContentPanningGesture on its sheet', async () => {
  await renderPicker();

  expect(
    screen.UNSAFE_getByProps({ enablePanDownToClose: true }).props
      .enableContentPanningGesture
  ).toBe(false);
});
