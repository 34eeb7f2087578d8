import { screen } from '@testing-library/react-native';
import {
  AREA_ROOM_ID,
  createErrorBody,
  createFeed,
  createPost,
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
  deferResponses,
  listRequests,
  pressControl,
  setOnline,
  socketServer,
  triggerEvent,
} from '../../__tests__/support/testApp';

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

    await pressControl('Load more');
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
