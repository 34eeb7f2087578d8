import { HOUR_MS } from '@hereabouts/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  CHICAGO,
  CITY_CENTER,
  createFeed,
  createPost,
  createUser,
  getTimestamp,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  firstPost,
  listTitles,
  respondWithPosts,
  secondPost,
} from '../../__tests__/support/liveFeed';
import {
  createMapResponse,
  createPin,
} from '../../__tests__/support/mapFactories';
import {
  api,
  device,
  moveDevice,
  pressControl,
  pressPostCard,
  renderApp,
  restartApp,
  setAppState,
  setOnline,
  withholdResponse,
} from '../../__tests__/support/testApp';
import { LocationError } from '../../services/deviceServices';

const user = createUser();

async function restartOffline() {
  await setOnline(false);
  await restartApp();
}

beforeEach(async () => {
  respondWithPosts([firstPost, secondPost]);
  await renderApp({ user });
  api.resetHistory();
});

describe('offline', () => {
  it('shows the saved cards under the banner after a restart', async () => {
    await restartOffline();

    expect(screen.getByText('Offline, showing last update')).toBeOnTheScreen();
    expect(listTitles()).toEqual(['First post', 'Second post']);
  });

  it('measures saved cards from the new position after a restart', async () => {
    await setOnline(false);
    await moveDevice(offsetNorth({ lat: 41.92, lng: -87.68 }, 7_000));

    await restartApp();

    expect(screen.getByText('7.0 km')).toBeOnTheScreen();
  });

  it('shows the saved cards at startup, before any response', async () => {
    api.onGet('/feed').reply(withholdResponse);

    await restartApp();

    expect(listTitles()).toEqual(['First post', 'Second post']);
  });

  it('opens a saved card after a restart', async () => {
    await restartOffline();

    await pressPostCard('First post');

    expect(screen.getByText('Is the truck there?')).toBeOnTheScreen();
  });

  it('shows the location gate when the stored values are not valid JSON', async () => {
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

describe('saved cards', () => {
  it('are filtered by the selected radius', async () => {
    await restartOffline();

    await pressControl('Radius, 3 km');
    await pressControl(/^1 km/, 'radio');

    expect(listTitles()).toEqual([
      'First post',
      'Nearest to you',
      'Second post',
    ]);
  });

  it('are not listed as posts of another chosen town', async () => {
    await setOnline(false);
    screen.unmount();

    await renderApp({ user, preferences: { manualPlace: CHICAGO } });

    expect(listTitles()).toEqual([
      'Nearest to Chicago',
      'First post',
      'Second post',
    ]);
  });

  it('include the “Nearest to you” section', async () => {
    const farPost = createPost({
      title: 'Far post',
      position: offsetNorth(CITY_CENTER, 90_000),
    });
    api.onGet('/feed').reply(200, createFeed({ nearest_posts: [farPost] }));
    await restartApp();

    await restartOffline();

    expect(listTitles()).toEqual(['Nearest to you', 'Far post']);
  });

  it('are shown with the saved town name, 39 km from the town’s center', async () => {
    await moveDevice(offsetNorth(CHICAGO, 39_000));

    await restartOffline();

    expect(screen.getByText('Chicago')).toBeOnTheScreen();
  });

  it('include a vote that was cast under a category filter', async () => {
    const deal = createPost({ category: 'deal' });
    respondWithPosts([deal]);
    api.onPut(`/posts/${deal.id}/vote`).reply(200, {
      ...deal,
      confirm_count: 1,
      viewer_vote: 'confirm',
      revision: 1,
    });
    await pressControl('Deal', 'checkbox');
    await pressControl(/^Confirm, 0,/);

    await restartOffline();

    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  });

  it('omit a post that the latest response lacks', async () => {
    respondWithPosts([secondPost]);
    await restartApp();

    await restartOffline();

    expect(listTitles()).toEqual(['Second post']);
  });

  it('of Now are also listed in Today', async () => {
    await restartOffline();

    await pressControl('Today', 'tab');

    expect(listTitles()).toEqual(['First post', 'Second post']);
  });

  it('are shown as pins on the map', async () => {
    await restartOffline();

    await pressControl(/^Map/);

    expect(screen.getByTestId(`map-pin-${secondPost.id}`)).toBeOnTheScreen();
  });

  it('include a pin whose card never loaded', async () => {
    const pin = createPin();
    api.onGet('/map').reply(200, createMapResponse([pin]));
    await pressControl(/^Map/);
    await restartOffline();

    await pressControl(/^Map/);

    expect(screen.getByTestId(`map-pin-${pin.id}`)).toBeOnTheScreen();
  });

  it('are loaded from the storage format of version 1.0', async () => {
    await setOnline(false);
    await AsyncStorage.removeItem(`account/${user.id}/posts`);
    await AsyncStorage.setItem(
      `account/${user.id}/feed/today`,
      JSON.stringify([
        {
          ...firstPost,
          distance_m: null,
          h3_cell: undefined,
          update_count: undefined,
          created_at: getTimestamp(-HOUR_MS),
        },
      ])
    );

    await restartApp();

    expect(listTitles()).toEqual(['First post']);
    expect(screen.getByText('Saved 1 hour ago')).toBeOnTheScreen();
  });
});

describe('the age of saved cards', () => {
  beforeEach(() => jest.setSystemTime(Date.now() + HOUR_MS));

  it('is shown offline', async () => {
    await restartOffline();

    expect(screen.getByText('Saved 1 hour ago')).toBeOnTheScreen();
  });

  it('is shown online without a position', async () => {
    device.location.getPosition.mockRejectedValue(new LocationError('timeout'));

    await restartApp();

    expect(screen.getByText('Saved 1 hour ago')).toBeOnTheScreen();
  });

  it('is shown until the first response after startup', async () => {
    api.onGet('/feed').reply(withholdResponse);

    await restartApp();

    expect(screen.getByText('Saved 1 hour ago')).toBeOnTheScreen();
  });

  it('is shown until the first response after a return to the foreground', async () => {
    await setAppState('background');
    api.onGet('/feed').reply(withholdResponse);

    await setAppState('active');

    expect(screen.getByText('Saved 1 hour ago')).toBeOnTheScreen();
  });

  it('is absent after the first response', async () => {
    await restartApp();

    expect(screen.queryByText(/^Saved/)).toBeNull();
  });
});
