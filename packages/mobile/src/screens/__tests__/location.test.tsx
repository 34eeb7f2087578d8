import { screen } from '@testing-library/react-native';
import {
  CHICAGO,
  CITY_CENTER,
  createFix,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  advanceTime,
  api,
  device,
  listRequests,
  moveDevice,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
  triggerEvent,
  typeText,
} from '../../__tests__/support/testApp';
import { LocationError } from '../../services/deviceServices';

const MUNICH = {
  name: 'Munich',
  region: 'Bavaria',
  country_code: 'DE',
  lat: 48.14,
  lng: 11.58,
};

function renderNewInstall() {
  return renderApp({
    user: null,
    preferences: { hasPassedLocationGate: false, hasRequestedLocation: false },
  });
}

function failLocation(failure) {
  device.location.requestPosition.mockRejectedValue(new LocationError(failure));
  device.location.getPosition.mockRejectedValue(new LocationError(failure));
}

async function searchPlaces(places) {
  api.onGet('/places').reply(200, { places });
  await typeText('Town or city', 'munchen');
  await advanceTime(200);
}

function getFeedCenter() {
  const { lat, lng } = listRequests('get', '/feed').at(-1).params;
  return { lat, lng };
}

describe('the location gate', () => {
  it('does not call getPosition before the user consents', async () => {
    await renderNewInstall();

    expect(device.location.getPosition).not.toHaveBeenCalled();
  });

  it('opens the feed at the device position when allowed', async () => {
    await renderNewInstall();

    await pressControl('Use my location');

    expect(getFeedCenter()).toEqual(CITY_CENTER);
  });

  it('opens the feed with an approximate position', async () => {
    device.location.requestPosition.mockResolvedValue(
      createFix(CITY_CENTER, 2_000)
    );
    await renderNewInstall();

    await pressControl('Use my location');

    expect(screen.getByText('Near you')).toBeOnTheScreen();
  });

  it('shows an error when the position request times out', async () => {
    failLocation('timeout');
    await renderNewInstall();

    await pressControl('Use my location');

    expect(
      screen.getByText('We couldn’t find your position')
    ).toBeOnTheScreen();
  });
});

describe('a manual area', () => {
  async function chooseMunich() {
    failLocation('denied');
    await renderNewInstall();
    await pressControl('Choose a place instead');
    await searchPlaces([MUNICH]);
    await pressControl(/Munich/);
  }

  it('centers the feed on the chosen town', async () => {
    await chooseMunich();

    expect(getFeedCenter()).toEqual({ lat: 48.14, lng: 11.58 });
  });

  it('shows the "Manual area" chip after a restart', async () => {
    await chooseMunich();

    await restartApp();

    expect(screen.getByText('Manual area')).toBeOnTheScreen();
  });

  it('is replaced by the device position on "Use my location"', async () => {
    await renderApp({ preferences: { manualPlace: CHICAGO } });

    await pressControl('Search posts and places');
    await pressControl('Use my location');

    expect(getFeedCenter()).toEqual(CITY_CENTER);
  });

  it('shows "No town by that name" for an empty search result', async () => {
    await renderApp();
    await pressControl(/Near you/);

    await searchPlaces([]);

    expect(screen.getByText('No town by that name')).toBeOnTheScreen();
  });
});

describe('device position updates', () => {
  const nearbyPosition = offsetNorth(CITY_CENTER, 240);

  it('do not recenter the feed after a move of 240 m', async () => {
    await renderApp();

    await moveDevice(nearbyPosition);

    expect(getFeedCenter()).toEqual(CITY_CENTER);
  });

  it('recenter the feed after a move of 260 m', async () => {
    const position = offsetNorth(CITY_CENTER, 260);
    await renderApp();

    await moveDevice(position);

    expect(getFeedCenter()).toEqual(position);
  });

  it('recenter the feed on pull to refresh', async () => {
    await renderApp();
    await moveDevice(nearbyPosition);

    await triggerEvent(() =>
      screen.getByTestId('feed-list').props.refreshControl.props.onRefresh()
    );

    expect(getFeedCenter()).toEqual(nearbyPosition);
  });

  it('recenter the feed when the app returns to the foreground', async () => {
    await renderApp();
    await moveDevice(nearbyPosition);

    await setAppState('background');
    await setAppState('active');

    expect(getFeedCenter()).toEqual(nearbyPosition);
  });

  it('stop when the app enters the background', async () => {
    await renderApp();
    const stopWatch = device.location.watchPosition.mock.results.at(-1).value;

    await setAppState('background');

    expect(stopWatch).toHaveBeenCalled();
  });
});

describe('a permission revoked in the background', () => {
  beforeEach(async () => {
    await renderApp();
    await setAppState('background');
    failLocation('blocked');
    await setAppState('active');
  });

  it('shows the "Manual area" chip', () => {
    expect(screen.getByText('Manual area')).toBeOnTheScreen();
  });

  it('calls openSystemSettings on "Open settings"', async () => {
    await pressControl('Open settings');

    expect(device.openSystemSettings).toHaveBeenCalled();
  });
});
