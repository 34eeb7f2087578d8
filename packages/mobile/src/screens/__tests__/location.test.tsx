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
  it('reads no position before the user agrees', async () => {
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

  it('says so when reading the position times out', async () => {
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

  it('centres the feed on the chosen town', async () => {
    await chooseMunich();

    expect(getFeedCenter()).toEqual({ lat: 48.14, lng: 11.58 });
  });

  it('shows its chip again after a restart', async () => {
    await chooseMunich();

    await restartApp();

    expect(screen.getByText('Manual area')).toBeOnTheScreen();
  });

  it('gives way to the device position on request', async () => {
    await renderApp({ preferences: { manualPlace: CHICAGO } });

    await pressControl('Search posts and places');
    await pressControl('Use my location');

    expect(getFeedCenter()).toEqual(CITY_CENTER);
  });

  it('says so when no town matches', async () => {
    await renderApp();
    await pressControl(/Near you/);

    await searchPlaces([]);

    expect(screen.getByText('No town by that name')).toBeOnTheScreen();
  });
});

describe('following the device', () => {
  const nearbyPosition = offsetNorth(CITY_CENTER, 240);

  it('ignores a move of less than 250 m', async () => {
    await renderApp();

    await moveDevice(nearbyPosition);

    expect(getFeedCenter()).toEqual(CITY_CENTER);
  });

  it('recentres after 250 m', async () => {
    const position = offsetNorth(CITY_CENTER, 260);
    await renderApp();

    await moveDevice(position);

    expect(getFeedCenter()).toEqual(position);
  });

  it('recentres on pull to refresh', async () => {
    await renderApp();
    await moveDevice(nearbyPosition);

    await triggerEvent(() =>
      screen.getByTestId('feed-list').props.refreshControl.props.onRefresh()
    );

    expect(getFeedCenter()).toEqual(nearbyPosition);
  });

  it('recentres on the return to the foreground', async () => {
    await renderApp();
    await moveDevice(nearbyPosition);

    await setAppState('background');
    await setAppState('active');

    expect(getFeedCenter()).toEqual(nearbyPosition);
  });

  it('stops the watch in the background', async () => {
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

  it('turns the area into a manual one', () => {
    expect(screen.getByText('Manual area')).toBeOnTheScreen();
  });

  it('leads to the system settings', async () => {
    await pressControl('Open settings');

    expect(device.openSystemSettings).toHaveBeenCalled();
  });
});
