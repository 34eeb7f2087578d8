import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  CITY_CENTER,
  createErrorBody,
  createFeed,
  createPost,
  offsetNorth,
} from '../../__tests__/support/factories';
import { createPosts } from '../../__tests__/support/feed';
import {
  api,
  device,
  listRequests,
  pressControl,
  renderApp,
  setOnline,
  triggerEvent,
  withholdResponse,
} from '../../__tests__/support/testApp';
import {
  openMap,
  pressMarker,
  servePosts,
} from '../../__tests__/support/testMap';
import { LocationError } from '../../services/deviceServices';

const PIN_LABEL = 'Food truck, Unverified';
const SUMMARY_LABEL = '2 posts within 3 km: 1 verified, 1 unverified';
const post = createPost();
const deal = createPost({
  category: 'deal',
  title: 'Half-price espresso',
  state: 'verified',
  position: offsetNorth(CITY_CENTER, 2_000),
});

beforeEach(() => servePosts([deal, post]));

describe('the summary', () => {
  it('shows the count of each trust state', async () => {
    await openMap();

    expect(screen.getByLabelText(SUMMARY_LABEL)).toHaveTextContent(
      /1 verified.*1 unverified.*0 disputed/
    );
  });

  it('expands into the list of posts', async () => {
    await openMap();

    await pressControl(SUMMARY_LABEL);

    expect(screen.getByTestId('map-list')).toHaveTextContent(
      /Half-price espresso.*Tacos on Damen/
    );
  });

  it('replaces the card when a filter changes', async () => {
    await openMap();
    await pressMarker(PIN_LABEL);

    await pressControl('Today', 'tab');

    expect(screen.getByLabelText(SUMMARY_LABEL)).toBeOnTheScreen();
  });
});

describe('a next page of the list that fails', () => {
  function reachListEnd() {
    return triggerEvent(() =>
      fireEvent(screen.getByTestId('map-list'), 'endReached')
    );
  }

  function countPageRequests() {
    return listRequests('get', '/feed').filter(({ params }) => params.cursor)
      .length;
  }

  beforeEach(async () => {
    const posts = createPosts(30);
    const firstPage = createFeed({ posts, next_cursor: 'page-2' });
    servePosts(posts);
    api
      .onGet('/feed')
      .reply(({ params }) => (params.cursor ? [500] : [200, firstPage]));
    await openMap();
    await pressControl(/^30 posts within/);
    await reachListEnd();
  });

  it('is not requested again by scrolling', async () => {
    await reachListEnd();

    expect(countPageRequests()).toBe(1);
  });

  it('is requested again by “Load more”', async () => {
    await pressControl('Load more');

    expect(countPageRequests()).toBe(2);
  });
});

describe('on Android', () => {
  let replacedPlatform;
  afterEach(() => replacedPlatform.restore());

  it('closes the card with the Back button', async () => {
    await openMap();
    replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressMarker(PIN_LABEL);

    await triggerEvent(addListener.mock.lastCall[1]);

    expect(screen.getByLabelText(SUMMARY_LABEL)).toBeOnTheScreen();
  });
});

it('uses the tab and the category chosen in the feed', async () => {
  await renderApp();
  await pressControl('Tomorrow', 'tab');
  await pressControl('Deal', 'checkbox');

  await pressControl(/^Map/);

  expect(listRequests('get', '/map')).toMatchObject([
    { params: { tab: 'tomorrow', category: 'deal' } },
  ]);
});

describe('the map’s padding on a screen 514 points high', () => {
  function reportHeight(element, height) {
    fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
  }

  function getUncoveredHeight() {
    const { top, bottom } = screen.getByTestId('post-map').props.mapPadding;
    return 514 - top - bottom;
  }

  beforeEach(async () => {
    await openMap();
    reportHeight(screen.getByTestId('map-screen'), 514);
  });

  it('is 220 points for a 200-point card and the sheet handle', async () => {
    await pressMarker(PIN_LABEL);

    reportHeight(screen.getByTestId(`post-card-${post.id}`), 200);

    expect(screen.getByTestId('post-map').props.mapPadding.bottom).toBe(220);
  });

  it('reserves 88 points of map above a 600-point card', async () => {
    await pressMarker(PIN_LABEL);

    reportHeight(screen.getByTestId(`post-card-${post.id}`), 600);

    expect(getUncoveredHeight()).toBe(88);
  });

  it('reserves 56 points of map above the expanded list', async () => {
    await pressControl(SUMMARY_LABEL);

    expect(getUncoveredHeight()).toBe(56);
  });
});

describe('the map sheet', () => {
  it('shows progress while the pins load', async () => {
    api.onGet('/map').reply(withholdResponse);

    await openMap();

    expect(screen.getByText('Looking for posts…')).toBeOnTheScreen();
  });

  it('sets the radius to 5 km on "Widen radius" in an empty area', async () => {
    servePosts([]);
    await openMap();

    await pressControl('Widen radius to 5 km');

    expect(
      screen.getByText('Nothing posted within 5 km yet')
    ).toBeOnTheScreen();
  });

  it('shows "Nothing posted for tomorrow" on an empty Tomorrow tab', async () => {
    servePosts([]);
    await openMap();

    await pressControl('Tomorrow', 'tab');

    expect(
      screen.getByText('Nothing posted for tomorrow within 3 km yet')
    ).toBeOnTheScreen();
  });

  it('clears a category filter with no results on "Show all"', async () => {
    servePosts([]);
    await openMap();
    await pressControl('Deal', 'checkbox');

    await pressControl('Show all');

    expect(screen.getByRole('checkbox', { name: 'All' })).toBeChecked();
  });

  it('loads the pins on Retry after a 500', async () => {
    servePosts([]);
    api.onGet('/map').reply(500, createErrorBody('internal_error'));
    await openMap();
    servePosts([post]);

    await pressControl('Retry');

    expect(screen.getByLabelText(PIN_LABEL)).toBeOnTheScreen();
  });

  it('opens a cached card under the offline notice', async () => {
    await openMap();
    await setOnline(false);

    await pressMarker(PIN_LABEL);

    expect(screen.getByTestId('map-card')).toHaveTextContent(
      /Offline, showing last update.*Tacos on Damen/
    );
  });

  it('shows the saved age above a list of colocated posts while offline', async () => {
    servePosts([post, createPost()]);
    await openMap();
    await setOnline(false);

    await pressMarker('2 posts: 2 unverified');

    expect(screen.getByText('Saved just now')).toBeOnTheScreen();
  });

  it('shows "You’re offline" while offline with no stored pins', async () => {
    servePosts([]);
    await renderApp();
    await setOnline(false);

    await pressControl(/^Map/);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('shows "Nearest 2 posts" when is_truncated is true', async () => {
    servePosts([deal, post], { is_truncated: true });

    await openMap();

    expect(screen.getByText('Nearest 2 posts')).toBeOnTheScreen();
  });

  it('shows "Choose a place" when the location permission is blocked', async () => {
    device.location.getPosition.mockRejectedValue(new LocationError('blocked'));

    await openMap();

    expect(screen.getByText('Choose a place')).toBeOnTheScreen();
  });

  it('shows pins to a signed-out visitor', async () => {
    await openMap({ user: null });

    expect(screen.getByLabelText(PIN_LABEL)).toBeOnTheScreen();
  });
});
