import { HOUR_MS, MINUTE_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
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
  publishEvent,
  respondWithPosts,
} from '../../__tests__/support/liveFeed';
import {
  advanceTime,
  api,
  deferResponses,
  moveDevice,
  pressControl,
  pressPostCard,
  renderApp,
  setAppState,
  setOnline,
} from '../../__tests__/support/testApp';
import { postStore, selectPost } from '../../services/stores/postStore';

it.each([
  ['40 minutes ahead of', -40 * MINUTE_MS],
  ['5 minutes behind', 5 * MINUTE_MS],
])(
  'lists a running post when the device clock is %s the server’s',
  async (_description, serverOffsetMs) => {
    const post = {
      ...firstPost,
      created_at: getTimestamp(-HOUR_MS),
      starts_at: getTimestamp(serverOffsetMs - MINUTE_MS),
      ends_at: getTimestamp(serverOffsetMs + 29 * MINUTE_MS),
    };
    api.onGet('/feed').reply(200, createFeed({ posts: [post] }), {
      date: new Date(getTimestamp(serverOffsetMs)).toUTCString(),
    });

    await renderApp();

    expect(listTitles()).toEqual(['First post']);
  }
);

it('keeps a blocked author’s post removed when a vote response arrives after the block', async () => {
  const respond = deferResponses(api.onPut(`/posts/${firstPost.id}/vote`));
  api.onGet(`/posts/${firstPost.id}`).reply(200, firstPost);
  api.onPut(`/me/blocks/${firstPost.author.id}`).reply(204);
  respondWithPosts([firstPost]);
  await renderApp();
  await pressControl(/^Confirm, 0,/);
  await pressPostCard('First post');
  respondWithPosts([]);
  api.onGet(`/posts/${firstPost.id}`).networkError();
  await pressControl('Report or block');
  await pressControl(/^Block @north_ave/);
  await pressControl('Block');

  await respond(200, { ...firstPost, viewer_vote: 'confirm', revision: 1 });

  expect(listTitles()).toEqual([]);
});

it('marks a post that arrived in the background as saved on return to the foreground', async () => {
  const respond = deferResponses(api.onGet('/feed'));
  await renderApp();
  await setAppState('background');
  await respond(200, createFeed({ posts: [firstPost] }));
  await advanceTime(MINUTE_MS);

  await setAppState('active');

  expect(screen.getByText('Showing last update')).toBeOnTheScreen();
});

it('keeps a saved post that is farther than the 20 nearest posts of a sparse area', async () => {
  respondWithPosts([firstPost]);
  await renderApp();
  const nearest_posts = Array.from({ length: 20 }, () =>
    createPost({ position: offsetNorth(CITY_CENTER, 80_000) })
  );
  api.onGet('/feed').reply(200, createFeed({ nearest_posts }));
  await moveDevice(offsetNorth(CITY_CENTER, 100_000));
  await setOnline(false);

  await moveDevice(CITY_CENTER);

  expect(screen.getByText('First post')).toBeOnTheScreen();
});

it('keeps the author’s contact_text when an event expires their lost pet post', async () => {
  const user = createUser();
  const post = createPost({
    author: user,
    category: 'lost_pet',
    details: { contact_text: '555 0100' },
  });
  const expiredPost = { ...post, state: 'expired', revision: 1 };
  respondWithPosts([post]);
  await renderApp({ user });
  api.onGet(`/posts/${post.id}`).reply(200, expiredPost);

  await publishEvent('post:state', {
    ...expiredPost,
    post_id: post.id,
    details: {},
  });

  expect(selectPost(postStore.getState(), post.id).details).toEqual({
    contact_text: '555 0100',
  });
});
