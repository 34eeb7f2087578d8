import { HOUR_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  CHICAGO,
  CITY_CENTER,
  createErrorBody,
  createFeed,
  createPhoto,
  createPost,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  createPosts,
  getLastFeedQuery,
  renderFeed,
  scrollFeed,
} from '../../__tests__/support/feed';
import {
  advanceTime,
  api,
  device,
  pressControl,
  renderApp,
  withholdResponse,
} from '../../__tests__/support/testApp';

describe('a card', () => {
  it('shows the distance from the search area', async () => {
    await renderFeed({
      posts: [createPost({ position: offsetNorth(CITY_CENTER, 620) })],
    });

    expect(screen.getByText('0.6 km')).toBeOnTheScreen();
  });

  it('shows "0.6 km from Chicago" in the manual area Chicago', async () => {
    api.onGet('/feed').reply(
      200,
      createFeed({
        posts: [createPost({ position: offsetNorth(CHICAGO, 620) })],
      })
    );

    await renderApp({ preferences: { manualPlace: CHICAGO } });

    expect(screen.getByText('0.6 km from Chicago')).toBeOnTheScreen();
  });

  it('rounds the distance of a sensitive post up to 0.5 km', async () => {
    await renderFeed({
      posts: [
        createPost({
          position: offsetNorth(CITY_CENTER, 620),
          is_sensitive: true,
        }),
      ],
    });

    expect(screen.getByText('Approx. area · 1.0 km')).toBeOnTheScreen();
  });

  it('formats times by the phone’s 24-hour setting', async () => {
    device.uses24HourClock.mockReturnValue(true);

    await renderFeed({ posts: [createPost()] });

    expect(screen.getByText('Until 14:00')).toBeOnTheScreen();
  });

  it('loads the thumbnail, not the full photo', async () => {
    const photo = createPhoto();

    await renderFeed({ posts: [createPost({ photos: [photo] })] });

    expect(screen.getByTestId('post-thumbnail').props.source.uri).toBe(
      `https://api.example.org/photos/${photo.id}/thumbnail`
    );
  });

  it('shows markup in a title as text', async () => {
    await renderFeed({ posts: [createPost({ title: '<b>50%</b> off' })] });

    expect(screen.getByText('<b>50%</b> off')).toBeOnTheScreen();
  });

  it('is removed from the list after ends_at', async () => {
    await renderFeed({ posts: [createPost()] });

    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    await advanceTime(20_000);

    expect(screen.queryByText('Tacos on Damen')).toBeNull();
  });

  it('does not show its pending vote on the post that recycles its row', async () => {
    const post = createPost({ confirm_count: 1 });
    api.onPut(`/posts/${post.id}/vote`).reply(withholdResponse);
    await renderFeed({ posts: [post, ...createPosts(29)] });
    await pressControl(/^Confirm, 1,/);

    await scrollFeed(2_100);

    expect(screen.getByText('Post 28')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { busy: true })).toBeNull();
  });
});

describe('the request', () => {
  it('defaults to tab now, radius_km 3 and the device time zone', async () => {
    await renderApp();

    expect(getLastFeedQuery()).toEqual({
      ...CITY_CENTER,
      radius_km: 3,
      tab: 'now',
      time_zone: 'America/Chicago',
    });
  });

  it('sends the chosen tab', async () => {
    await renderApp();

    await pressControl('Tomorrow', 'tab');

    expect(getLastFeedQuery().tab).toBe('tomorrow');
  });

  it('sends the chosen radius', async () => {
    await renderApp();

    await pressControl('Radius, 3 km');
    await pressControl(/10 km/, 'radio');

    expect(getLastFeedQuery().radius_km).toBe(10);
  });

  it('sends the chosen category', async () => {
    await renderApp();

    await pressControl('Deal', 'checkbox');

    expect(getLastFeedQuery().category).toBe('deal');
  });

  it('sends the Followed toggle', async () => {
    await renderApp();

    await pressControl('Followed', 'checkbox');

    expect(getLastFeedQuery().followed).toBe(true);
  });
});

describe('without posts', () => {
  it('changes the radius from 3 km to 5 km on "Widen radius"', async () => {
    await renderApp();

    await pressControl('Widen radius to 5 km');

    expect(
      screen.getByText('Nothing posted within 5 km yet')
    ).toBeOnTheScreen();
  });

  it('hides "Widen radius" at 10 km', async () => {
    await renderApp({ preferences: { radiusKm: 10 } });

    expect(screen.queryByText('Widen radius')).toBeNull();
  });

  it('lists the nearest posts with their distance', async () => {
    await renderFeed({
      nearest_posts: [
        createPost({ position: offsetNorth(CITY_CENTER, 1_250_000) }),
      ],
    });

    expect(screen.getByText('Nearest to you')).toBeOnTheScreen();
    expect(screen.getByText('1,250 km')).toBeOnTheScreen();
  });

  it('shows the heading "Nearest to Chicago" in the manual area Chicago', async () => {
    api
      .onGet('/feed')
      .reply(200, createFeed({ nearest_posts: [createPost()] }));

    await renderApp({ preferences: { manualPlace: CHICAGO } });

    expect(screen.getByText('Nearest to Chicago')).toBeOnTheScreen();
  });

  it('loads the posts on Retry after an error', async () => {
    api.onGet('/feed').reply(500, createErrorBody('internal_error'));
    await renderApp();
    api.onGet('/feed').reply(200, createFeed({ posts: [createPost()] }));

    await pressControl('Retry');

    expect(screen.getByText('Tacos on Damen')).toBeOnTheScreen();
  });
});
