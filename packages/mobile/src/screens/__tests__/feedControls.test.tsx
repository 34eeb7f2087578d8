import { screen } from '@testing-library/react-native';
import {
  CHICAGO,
  CITY_CENTER,
  createErrorBody,
  createPost,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  createPosts,
  renderFeed,
  scrollFeed,
} from '../../__tests__/support/feed';
import {
  api,
  device,
  listRequests,
  moveDevice,
  pressControl,
  renderApp,
} from '../../__tests__/support/testApp';
import * as freshness from '../../helpers/post/freshness';

describe('the title', () => {
  beforeEach(() => renderFeed({ posts: createPosts(3) }));

  it.each([
    [[100], true],
    [[200], false],
    [[600, 520], false],
    [[600, 400], true],
    [[130, 0], true],
  ])('after scrolling to %j is shown: %s', async (offsets, expected) => {
    for (const offset of offsets) await scrollFeed(offset);

    expect(screen.queryByText('Near you') !== null).toBe(expected);
  });

  it('expands when the tab changes', async () => {
    await scrollFeed(600);

    await pressControl('Today', 'tab');

    expect(screen.getByText('Near you')).toBeOnTheScreen();
  });
});

describe('the vote buttons of a post 2.5 km away', () => {
  const post = createPost({ position: offsetNorth(CITY_CENTER, 2_500) });

  beforeEach(() => renderFeed({ posts: [post] }));

  it('have the "Out of range" hint', () => {
    expect(screen.getAllByHintText('Out of range')).toHaveLength(2);
  });

  it('show "Too far to verify" on a tap', async () => {
    api
      .onPut(`/posts/${post.id}/vote`)
      .reply(403, createErrorBody('vote_distance_exceeded'));

    await pressControl(/^Confirm, /);

    expect(screen.getByText('Too far to verify')).toBeOnTheScreen();
  });

  it('have no "Out of range" hint after the device moves 1 km closer', async () => {
    await moveDevice(offsetNorth(CITY_CENTER, 1_000));

    expect(screen.queryByHintText('Out of range')).toBeNull();
  });

  it('do not render again for a fix 100 m from the previous one', async () => {
    await moveDevice(offsetNorth(CITY_CENTER, 1_000));
    const canRenewVote = jest.spyOn(freshness, 'canRenewVote');

    await moveDevice(offsetNorth(CITY_CENTER, 1_100));

    expect(canRenewVote).not.toHaveBeenCalled();
  });
});

describe('the empty feed of a town', () => {
  beforeEach(() =>
    renderApp({ preferences: { manualPlace: CHICAGO, radiusKm: 5 } })
  );

  it('follows the town with the radius of the feed', async () => {
    api
      .onPost('/follows')
      .reply(({ data }) => [201, { id: 'follow-1', ...JSON.parse(data) }]);

    await pressControl(/^Follow Chicago/);
    await pressControl('Follow this place');

    expect(listRequests('post', '/follows')[0].body).toEqual({
      target_type: 'place',
      place_name: 'Chicago',
      place_lat: CHICAGO.lat,
      place_lng: CHICAGO.lng,
      place_radius_m: 5_000,
    });
  });

  it('shares an invitation that contains the town name', async () => {
    await pressControl(/^Invite neighbors/);

    expect(device.shareText).toHaveBeenCalledWith(
      expect.stringContaining('help get Chicago started')
    );
  });
});
