import { screen } from '@testing-library/react-native';
import {
  CITY_CENTER,
  createErrorBody,
  createFeed,
  createPost,
  createStateEvent,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  createPosts,
  getLastFeedQuery,
  renderFeed,
  scrollFeed,
} from '../../__tests__/support/feed';
import { publishEvent } from '../../__tests__/support/liveFeed';
import {
  advanceTime,
  api,
  deferResponses,
  listRequests,
  moveDevice,
  pressControl,
  setOnline,
  socketServer,
  triggerEvent,
} from '../../__tests__/support/testApp';

describe('paging', () => {
  const posts = createPosts(30);

  const nextPagePost = createPost({
    position: offsetNorth(CITY_CENTER, 1_000),
  });

  beforeEach(async () => {
    await renderFeed({ posts, next_cursor: 'page2' });
    api.resetHistory();
  });

  it('requests the next page at the end of the list', async () => {
    api.onGet('/feed').reply(200, createFeed());

    await scrollFeed(2_100);

    expect(getLastFeedQuery().cursor).toBe('page2');
  });

  it('does not request a failed page again on scroll', async () => {
    const respond = deferResponses(api.onGet('/feed'));
    await scrollFeed(2_100);

    await respond(500, createErrorBody('internal_error'));
    await scrollFeed(2_110);

    expect(listRequests('get', '/feed')).toHaveLength(1);
  });

  it('shows no stale-data notice 2 s after a failed page', async () => {
    const respond = deferResponses(api.onGet('/feed'));
    await scrollFeed(2_100);

    await respond(500, createErrorBody('internal_error'));
    await advanceTime(2_000);

    expect(screen.queryByText(/showing last update/i)).toBeNull();
  });

  it('shows no stale-data notice after a page has been loading for 2 s', async () => {
    deferResponses(api.onGet('/feed'));
    await scrollFeed(2_100);

    await advanceTime(2_000);

    expect(screen.queryByText(/showing last update/i)).toBeNull();
  });

  it('loads a failed page on "Load more"', async () => {
    const respond = deferResponses(api.onGet('/feed'));
    await scrollFeed(2_100);
    await respond(500, createErrorBody('internal_error'));

    await pressControl('Load more');
    await respond(200, createFeed({ posts: [nextPagePost] }));

    expect(screen.getByText('Tacos on Damen')).toBeOnTheScreen();
  });

  it('loads the next page on reconnection after scrolling to the end offline', async () => {
    await setOnline(false);
    await scrollFeed(2_100);
    api
      .onGet('/feed')
      .reply(({ params }) => [
        200,
        params.cursor
          ? createFeed({ posts: [nextPagePost] })
          : createFeed({ posts, next_cursor: 'page2' }),
      ]);

    await setOnline(true);
    await advanceTime();

    expect(screen.getByText('Tacos on Damen')).toBeOnTheScreen();
  });

  it('shows a page whose response arrives after post:created', async () => {
    const respond = deferResponses(api.onGet('/feed'));
    await scrollFeed(2_100);

    await publishEvent('post:created', createPost({ title: 'New post' }));
    await respond(200, createFeed({ posts: [nextPagePost] }));

    expect(screen.getByText('Tacos on Damen')).toBeOnTheScreen();
    expect(screen.getByText('Post 29')).toBeOnTheScreen();
  });

  it('keeps the cards of the second page after a walk of 300 m', async () => {
    api.onGet('/feed').reply(200, createFeed({ posts: [nextPagePost] }));
    await scrollFeed(2_100);
    const respond = deferResponses(api.onGet('/feed'));

    await moveDevice(offsetNorth(CITY_CENTER, -300));
    await respond(200, createFeed({ posts, next_cursor: 'page2' }));

    expect(screen.getByText('Tacos on Damen')).toBeOnTheScreen();
  });

  it('counts a post of an unloaded page as new when it turns Verified', async () => {
    await publishEvent('post:state', {
      ...nextPagePost,
      post_id: nextPagePost.id,
      state: 'verified',
      revision: 3,
    });

    expect(screen.getByText('1 new post')).toBeOnTheScreen();
  });

  it('does not count a created post that sorts into an unloaded page', async () => {
    await publishEvent('post:created', nextPagePost);

    expect(screen.queryByText('1 new post')).toBeNull();
  });

  it('keeps a card that turns Disputed and sorts into an unloaded page', async () => {
    await publishEvent(
      'post:state',
      createStateEvent(posts[0], { state: 'disputed' })
    );

    expect(screen.getByText('Post 0')).toBeOnTheScreen();
  });

  it('does not count a post as new that moves up from the next page', async () => {
    await triggerEvent(() => socketServer.stop());
    api
      .onGet('/feed')
      .reply(200, createFeed({ posts: [...posts.slice(1), nextPagePost] }));

    await advanceTime(10_000);

    expect(screen.queryByText('1 new post')).toBeNull();
  });
});
