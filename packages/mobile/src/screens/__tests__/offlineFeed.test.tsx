import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { offsetNorth } from '../../__tests__/support/factories';
import {
  firstPost,
  listTitles,
  respondWithPosts,
  secondPost,
} from '../../__tests__/support/liveFeed';
import {
  api,
  device,
  moveDevice,
  pressControl,
  renderApp,
  restartApp,
  setNetworkState,
  setOnline,
  withholdResponse,
} from '../../__tests__/support/testApp';
import { LocationError } from '../../services/deviceServices';

beforeEach(async () => {
  respondWithPosts([firstPost, secondPost]);
  await renderApp();
  api.resetHistory();
});

describe('offline', () => {
  it('checks reachability against our own server', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
      'https://api.example.org/health'
    );
  });

  it('shows no banner while reachability is unknown', async () => {
    await setNetworkState({ isConnected: true, isInternetReachable: null });

    expect(screen.queryByText('Offline, showing last update')).toBeNull();
  });

  it('shows the saved cards under the banner after a restart', async () => {
    await setOnline(false);

    await restartApp();

    expect(screen.getByText('Offline, showing last update')).toBeOnTheScreen();
    expect(listTitles()).toEqual(['First post', 'Second post']);
  });

  it('measures saved cards from the new position after a restart', async () => {
    await setOnline(false);
    await moveDevice(offsetNorth({ lat: 41.92, lng: -87.68 }, 7_000));

    await restartApp();

    expect(screen.getByText('7.0 km')).toBeOnTheScreen();
  });

  it('shows the saved cards after a restart without a position', async () => {
    await setOnline(false);
    device.location.getPosition.mockRejectedValue(new LocationError('timeout'));

    await restartApp();

    expect(listTitles()).toEqual(['First post', 'Second post']);
  });

  it('shows the saved cards at a start, before any response', async () => {
    api.onGet('/feed').reply(withholdResponse);

    await restartApp();

    expect(listTitles()).toEqual(['First post', 'Second post']);
  });

  it('opens a saved card after a restart', async () => {
    await setOnline(false);
    await restartApp();

    await pressControl(/First post/);

    expect(screen.getByText('Is the truck there?')).toBeOnTheScreen();
  });

  it('starts when the stored values are not valid JSON', async () => {
    for (const key of await AsyncStorage.getAllKeys())
      await AsyncStorage.setItem(key, '{"truncated');

    await restartApp();

    expect(screen.getByText('Use my location')).toBeOnTheScreen();
  });

  it('stores neither the viewer’s position nor a distance to it', async () => {
    const storedValues = await AsyncStorage.getMany(
      await AsyncStorage.getAllKeys()
    );

    expect(Object.values(storedValues).join()).not.toMatch(
      /41\.908|-87\.677|"distance_m":\d/
    );
  });
});
