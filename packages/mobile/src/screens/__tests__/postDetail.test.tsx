import { MINUTE_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  CITY_CENTER,
  createFeed,
  createPhoto,
  createPost,
  createUser,
  getTimestamp,
} from '../../__tests__/support/factories';
import { publishEvent } from '../../__tests__/support/liveFeed';
import {
  api,
  device,
  listRequests,
  pressControl,
  pressPostCard,
  renderApp,
} from '../../__tests__/support/testApp';

const user = createUser();
const HIDDEN_FIELDS = {
  state: 'hidden',
  hidden_status: { hidden_by: 'moderator', reasons: ['spam'] },
};

async function openPost(fields = {}) {
  const post = createPost(fields);
  api
    .onGet('/feed')
    .reply(200, createFeed({ posts: [{ ...post, state: 'unverified' }] }));
  api.onGet(`/posts/${post.id}`).reply(200, post);
  await renderApp({ user });
  await pressPostCard('Tacos on Damen');
  return post;
}

describe('reading a post', () => {
  it('shows how many confirmations are missing', async () => {
    await openPost({ confirm_count: 2 });

    expect(screen.getByText('1 more confirmation to verify')).toBeOnTheScreen();
  });

  it('shows when it was last confirmed', async () => {
    await openPost({ last_confirmed_at: getTimestamp(-4 * MINUTE_MS) });

    expect(screen.getByText('Last confirmed 4 min ago')).toBeOnTheScreen();
  });

  it('shows the vote question of its category', async () => {
    await openPost({ category: 'food_truck' });

    expect(screen.getByText('Is the truck there?')).toBeOnTheScreen();
  });

  it('shares the post as text', async () => {
    await openPost();

    await pressControl('Share');

    expect(device.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Food truck: Tacos on Damen')
    );
  });

  it('opens directions to the post', async () => {
    await openPost({ position: CITY_CENTER });

    await pressControl('Directions');

    expect(device.openDirections).toHaveBeenCalledWith(CITY_CENTER);
  });

  it('hides Directions when is_sensitive is true', async () => {
    await openPost({ is_sensitive: true });

    expect(screen.queryByText('Directions')).toBeNull();
  });

  it('opens a photo full screen', async () => {
    await openPost({ photos: [createPhoto()] });

    await pressControl('View photo 1 full screen');

    expect(
      screen.getByRole('button', { name: 'Close photo' })
    ).toBeOnTheScreen();
  });

  it('shows the not-found state on post:removed', async () => {
    const post = await openPost();

    await publishEvent('post:removed', { post_id: post.id, revision: 1 });

    expect(
      screen.getByText('This post is no longer available')
    ).toBeOnTheScreen();
  });

  it('shows the post again after a restore', async () => {
    const post = await openPost();
    await publishEvent('post:removed', { post_id: post.id, revision: 1 });

    await publishEvent('post:created', { ...post, revision: 2 });

    expect(screen.getByText('Is the truck there?')).toBeOnTheScreen();
  });

  it('keeps a closed post readable after its post:removed', async () => {
    const post = await openPost();
    await publishEvent('post:state', {
      ...post,
      post_id: post.id,
      state: 'expired',
      close_reason: 'sold_out',
      revision: 1,
    });

    await publishEvent('post:removed', { post_id: post.id, revision: 1 });

    expect(
      screen.getByText('Closed by the author: Sold out')
    ).toBeOnTheScreen();
  });
});

describe('acting on someone else’s post', () => {
  it('follows the author', async () => {
    const post = await openPost();

    await pressControl('Follow @north_ave');

    expect(listRequests('post', '/follows')).toMatchObject([
      { body: { target_type: 'person', person_id: post.author.id } },
    ]);
  });

  it('reports it with the chosen reason', async () => {
    const post = await openPost();

    await pressControl('Report or block');
    await pressControl('Report post');
    await pressControl('Spam');

    expect(listRequests('post', '/reports')).toMatchObject([
      { body: { target_type: 'post', target_id: post.id, reason: 'spam' } },
    ]);
  });

  it('blocks the author after a confirmation', async () => {
    const post = await openPost();

    await pressControl('Report or block');
    await pressControl('Block @north_ave');
    await pressControl('Block');

    expect(listRequests('put', `/me/blocks/${post.author.id}`)).toHaveLength(1);
  });
});

describe('the author’s own post', () => {
  it('shows Edit 29 minutes after created_at', async () => {
    await openPost({ author: user, created_at: getTimestamp(-29 * MINUTE_MS) });

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it('hides Edit 31 minutes after created_at', async () => {
    await openPost({ author: user, created_at: getTimestamp(-31 * MINUTE_MS) });

    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('shows close_reason after it is closed', async () => {
    const post = await openPost({ author: user });
    api
      .onPost(`/posts/${post.id}/close`, { close_reason: 'sold_out' })
      .reply(200, {
        ...post,
        state: 'expired',
        close_reason: 'sold_out',
        revision: 1,
      });

    await pressControl('Close post');
    await pressControl('Sold out');

    expect(
      screen.getByText('Closed by the author: Sold out')
    ).toBeOnTheScreen();
  });

  it('is not deleted when the confirmation is canceled', async () => {
    const post = await openPost({ author: user });

    await pressControl('Delete');
    await pressControl('Cancel');

    expect(listRequests('delete', `/posts/${post.id}`)).toEqual([]);
  });

  it('is removed from the feed after deletion', async () => {
    const post = await openPost({ author: user });
    api.onDelete(`/posts/${post.id}`).reply(204);

    await pressControl('Delete');
    await pressControl('Delete post');

    expect(
      screen.getByText('Nothing posted within 3 km yet')
    ).toBeOnTheScreen();
  });

  it('fetches hidden_status after post:removed', async () => {
    const post = await openPost({ author: user });
    api
      .onGet(`/posts/${post.id}`)
      .reply(200, { ...post, ...HIDDEN_FIELDS, revision: 1 });

    await publishEvent('post:removed', { post_id: post.id, revision: 1 });

    expect(screen.getByText(/A moderator hid this post/)).toBeOnTheScreen();
  });

  it('removes the moderation notice after a restore', async () => {
    const post = await openPost({ author: user, ...HIDDEN_FIELDS });

    await publishEvent(
      'post:created',
      createPost({ id: post.id, author: user, revision: 1 })
    );

    expect(screen.queryByText(/A moderator hid this post/)).toBeNull();
  });

  it('has no Share button while the post is hidden', async () => {
    await openPost({ author: user, ...HIDDEN_FIELDS });

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('shows the reasons of hidden_status', async () => {
    await openPost({
      author: user,
      ...HIDDEN_FIELDS,
    });

    expect(
      screen.getByText('A moderator hid this post (spam). Only you can see it.')
    ).toBeOnTheScreen();
  });
});
