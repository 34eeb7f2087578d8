import { fireEvent, screen } from '@testing-library/react-native';
import {
  api,
  listRequests,
  advanceTime,
  pressControl,
  renderApp,
  restartApp,
  triggerEvent,
  typeText,
} from '../../__tests__/support/testApp';

const MONTMARTRE_REGION = {
  latitude: 48.88671,
  longitude: 2.34309,
  latitudeDelta: 0.05,
  longitudeDelta: 0.05,
};

const getFeedParams = () => listRequests('get', '/feed').at(-1).params;

async function choosePoint() {
  await pressControl('Choose on the map');
  await triggerEvent(() =>
    fireEvent(
      screen.getByTestId('area-map'),
      'regionChangeComplete',
      MONTMARTRE_REGION,
      { isGesture: true }
    )
  );
  await pressControl('Use this area');
}

describe('from the location gate', () => {
  beforeEach(async () => {
    await renderApp({
      preferences: {
        hasPassedLocationGate: false,
        hasRequestedLocation: false,
      },
    });
    await pressControl('Choose a place instead');
  });

  it('centers the feed on the chosen point, rounded to 3 decimals', async () => {
    await choosePoint();

    expect(screen.getByText('Manual area')).toBeOnTheScreen();
    expect(getFeedParams()).toMatchObject({ lat: 48.887, lng: 2.343 });
  });

  it('restores the chosen point after a restart', async () => {
    await choosePoint();
    api.resetHistory();

    await restartApp();

    expect(getFeedParams()).toMatchObject({ lat: 48.887, lng: 2.343 });
  });

  it('disables “Use this area” on the unmoved world map', async () => {
    await pressControl('Choose on the map');

    expect(
      screen.getByRole('button', { name: 'Use this area' })
    ).toBeDisabled();
  });

  it('shows "Choose on the map" when no town matches the text', async () => {
    api.onGet('/places').reply(200, { places: [] });

    await typeText('Town or city', 'Montmartre');
    await advanceTime(200);

    expect(screen.getByText('Choose on the map')).toBeOnTheScreen();
  });
});
