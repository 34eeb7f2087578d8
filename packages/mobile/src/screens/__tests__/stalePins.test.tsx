import { screen } from '@testing-library/react-native';
import {
  CITY_CENTER,
  createPost,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  firstPost,
  listTitles,
  publishEvent,
  secondPost,
} from '../../__tests__/support/liveFeed';
import { createMapResponse } from '../../__tests__/support/mapFactories';
import {
  getSavedMark,
  serveOtherRooms,
  skipTenMinutes,
  withholdLists,
} from '../../__tests__/support/savedMark';
import {
  advanceTime,
  api,
  moveDevice,
  pressControl,
} from '../../__tests__/support/testApp';
import { openMap, panMap, servePosts } from '../../__tests__/support/testMap';

async function searchAround(center) {
  await panMap(center);
  await pressControl('Search this area');
}

beforeEach(() => servePosts([firstPost, secondPost]));

it('shows no saved mark after "Search this area" 2 km away, before the response', async () => {
  await openMap();
  withholdLists();

  await searchAround(offsetNorth(CITY_CENTER, 2_000));

  expect(screen.getByTestId(`map-pin-${firstPost.id}`)).toBeOnTheScreen();
  expect(getSavedMark()).toBeNull();
});

describe('after a search of another town on the map', () => {
  const otherTown = offsetNorth(CITY_CENTER, 50_000);

  beforeEach(() => openMap());

  it('shows the saved mark on the return, after 2 s without a response', async () => {
    serveOtherRooms([]);
    await searchAround(otherTown);
    await skipTenMinutes();
    withholdLists();

    await searchAround(CITY_CENTER);
    await advanceTime(2_000);

    expect(getSavedMark()).toBe('Saved 10 min ago');
  });

  it('lists no post of the first town as nearest, before the response', async () => {
    withholdLists();
    await searchAround(otherTown);

    await pressControl(/^Feed/);

    expect(listTitles()).toEqual([]);
  });
});

describe('when a walk brings a stale post into the radius, the saved mark', () => {
  const edgePost = createPost({ position: offsetNorth(CITY_CENTER, 3_200) });
  const walkNorth = () => moveDevice(offsetNorth(CITY_CENTER, 300));

  beforeEach(async () => {
    await openMap();
    await publishEvent('post:created', edgePost);
    await skipTenMinutes();
    withholdLists();
  });

  it('is absent at first', async () => {
    await walkNorth();

    expect(screen.getByText(/^3 posts/)).toBeOnTheScreen();
    expect(getSavedMark()).toBeNull();
  });

  it('is shown after 2 s without a response', async () => {
    await walkNorth();

    await advanceTime(2_000);

    expect(getSavedMark()).toBe('Saved 10 min ago');
  });
});

it('shows no saved mark on pins after a walk on the Feed tab changes the rooms', async () => {
  api.onGet('/map').reply(200, createMapResponse([firstPost, createPost()]));
  await openMap();
  await pressControl(/^Feed/);
  serveOtherRooms([firstPost]);
  await moveDevice(offsetNorth(CITY_CENTER, 300));
  await skipTenMinutes();
  withholdLists();

  await pressControl(/^Map/);

  expect(screen.getByText(/^2 posts/)).toBeOnTheScreen();
  expect(getSavedMark()).toBeNull();
});
