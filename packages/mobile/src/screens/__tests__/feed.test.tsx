import { HOUR_MS } from '@hereabouts/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  AREA_ROOM_ID,
  CITY_CENTER,
  createErrorBody,
  createFeed,
  createPhoto,
  createPost,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  advanceTime,
  api,
  deferResponses,
  device,
  listRequests,
  press,
  renderApp,
  setOnline,
  socketServer,
  triggerEvent,
  withholdResponse,
} from '../../__tests__/support/testApp';

async function renderFeed(feed, options = {}) {
  api.onGet('/feed').reply(200, createFeed(feed));
  await renderApp(options);
}

async function scrollFeed(offset) {
  fireEvent.scroll(screen.getByTestId('feed-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 3_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime();
}

function createPosts(count) {
  return Array.from({ length: count }, (_, index) =>
    createPost({ title: `Post ${index}` })
  );
}

function getLastFeedQuery() {
  return listRequests('get', '/feed').at(-1).params;
}

describe('a card', () => {
  it('shows the distance from the search area', async () => {
    await renderFeed({
      posts: [createPost({ position: offsetNorth(CITY_CENTER, 620) })],
    });

    expect(screen.getByText('0.6 km')).toBeOnTheScreen();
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

  it('follows the phone’s 24-hour setting', async () => {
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

  it('leaves the list when its end time passes', async () => {
    await renderFeed({ posts: [createPost()] });

    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    await advanceTime(20_000);

    expect(screen.queryByText('Tacos on Damen')).toBeNull();
  });

  it('does not pass its pending vote to the post that reuses its row', async () => {
    const post = createPost({ confirm_count: 1 });
    api.onPut(`/posts/${post.id}/vote`).reply(withholdResponse);
    await renderFeed({ posts: [post, ...createPosts(29)] });
    await press('Confirm, 1');

    await scrollFeed(2_100);

    expect(screen.getByText('Post 28')).toBeOnTheScreen();
    expect(screen.queryByText('Confirmed')).toBeNull();
  });
});

describe('the request', () => {
  it('starts at Now and 3 km, in the phone’s time zone', async () => {
    await renderApp();

    expect(getLastFeedQuery()).toEqual({
      ...CITY_CENTER,
      radius_km: 3,
      tab: 'now',
      time_zone: 'America/Chicago',
    });
  });

  it('follows the chosen tab', async () => {
    await renderApp();

    await press('Tomorrow', 'tab');

    expect(getLastFeedQuery().tab).toBe('tomorrow');
  });

  it('follows the chosen radius', async () => {
    await renderApp();

    await press('Radius, 3 km');
    await press(/10 km/, 'radio');

    expect(getLastFeedQuery().radius_km).toBe(10);
  });

  it('follows the chosen category', async () => {
    await renderApp();

    await press('Deal', 'checkbox');

    expect(getLastFeedQuery().category).toBe('deal');
  });

  it('follows the Followed toggle', async () => {
    await renderApp();

    await press('Followed', 'checkbox');

    expect(getLastFeedQuery().followed).toBe(true);
  });
});

describe('paging', () => {
  const posts = createPosts(30);

  function publishNewPost(post = createPost()) {
    return triggerEvent(() =>
      socketServer.publish(AREA_ROOM_ID, 'post:created', post)
    );
  }

  beforeEach(async () => {
    await renderFeed({ posts, next_cursor: 'page2' });
    api.resetHistory();
  });

  it('asks for the next page at the end of the list', async () => {
    api.onGet('/feed').reply(200, createFeed());

    await scrollFeed(2_100);

    expect(getLastFeedQuery().cursor).toBe('page2');
  });

  it('does not repeat a failed page by itself', async () => {
    const respond = deferResponses(api.onGet('/feed'));
    await scrollFeed(2_100);

    await respond(500, createErrorBody('internal_error'));
    await scrollFeed(2_110);

    expect(listRequests('get', '/feed')).toHaveLength(1);
  });

  it('does not call the loaded cards outdated after a failed page', async () => {
    const respond = deferResponses(api.onGet('/feed'));
    await scrollFeed(2_100);

    await respond(500, createErrorBody('internal_error'));

    expect(screen.queryByText(/showing last update/)).toBeNull();
  });

  it('loads a failed page on request', async () => {
    const respond = deferResponses(api.onGet('/feed'));
    await scrollFeed(2_100);
    await respond(500, createErrorBody('internal_error'));

    await press('Load more');
    await respond(200, createFeed({ posts: [createPost()] }));

    expect(screen.getByText('Tacos on Damen')).toBeOnTheScreen();
  });

  it('loads the page that was reached offline once online', async () => {
    await setOnline(false);
    await scrollFeed(2_100);
    api
      .onGet('/feed')
      .reply(({ params }) => [
        200,
        params.cursor
          ? createFeed({ posts: [createPost()] })
          : createFeed({ posts, next_cursor: 'page2' }),
      ]);

    await setOnline(true);
    await advanceTime();

    expect(screen.getByText('Tacos on Damen')).toBeOnTheScreen();
  });

  it('keeps a page that is loading when a new post is announced', async () => {
    const respond = deferResponses(api.onGet('/feed'));
    await scrollFeed(2_100);

    await publishNewPost();
    await respond(200, createFeed({ posts: [createPost()] }));

    expect(screen.getByText('Tacos on Damen')).toBeOnTheScreen();
    expect(screen.getByText('Post 29')).toBeOnTheScreen();
  });

  it('keeps a refetch that is running when the end is reached', async () => {
    const newPost = createPost();
    const respond = deferResponses(api.onGet('/feed'));
    await publishNewPost(newPost);

    await scrollFeed(2_100);
    await respond(200, createFeed({ posts: [newPost, ...posts] }));

    expect(screen.getByText('1 new post')).toBeOnTheScreen();
  });

  it('does not call a post new that moves up from the next page', async () => {
    await triggerEvent(() => socketServer.stop());
    api
      .onGet('/feed')
      .reply(200, createFeed({ posts: [...posts.slice(1), createPost()] }));

    await advanceTime(10_000);

    expect(screen.queryByText('1 new post')).toBeNull();
  });
});

describe('without posts', () => {
  it('widens the radius by one step', async () => {
    await renderApp();

    await press('Widen radius to 5 km');

    expect(
      screen.getByText('Nothing posted within 5 km yet')
    ).toBeOnTheScreen();
  });

  it('offers no wider radius at 10 km', async () => {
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

  it('loads the posts on Retry after an error', async () => {
    api.onGet('/feed').reply(500, createErrorBody('internal_error'));
    await renderApp();
    api.onGet('/feed').reply(200, createFeed({ posts: [createPost()] }));

    await press('Retry');

    expect(screen.getByText('Tacos on Damen')).toBeOnTheScreen();
  });
});
