import { DAY_MS, HOUR_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPost,
  createUser,
  createVotes,
  listFeedTitles,
  sendPostClose,
  sendVote,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  baseUrl,
  dependencies,
  getTimestamp,
  selectRows,
  setClock,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import { expirePosts } from '../../services/posts/endPosts';
import { lockPost } from '../../services/posts/postChanges';

let author;
let post;

beforeEach(async () => {
  author = await createUser();
  post = await createPost({ author });
});

describe('closing a post', () => {
  it('removes it from the feed', async () => {
    await sendPostClose(author, post);

    expect(await listFeedTitles()).toEqual([]);
  });

  it('keeps its votes', async () => {
    await createVotes(post, 'confirm', 3);

    const response = await sendPostClose(author, post);

    expect(response.body).toMatchObject({ state: 'expired', confirm_count: 3 });
  });

  it('rejects a later vote with post_expired', async () => {
    await sendPostClose(author, post);

    const response = await sendVote(await createUser(), post);

    expect(response.body.error.code).toBe('post_expired');
  });

  it('succeeds before starts_at', async () => {
    const futurePost = await createPost({
      author,
      starts_at: getTimestamp(DAY_MS),
    });

    expect((await sendPostClose(author, futurePost)).body.state).toBe(
      'expired'
    );
  });

  it('succeeds after ends_at', async () => {
    advanceClock(DAY_MS);

    const response = await sendPostClose(author, post, 'sold_out');

    expect(response.body.close_reason).toBe('sold_out');
  });

  it('rejects a second, different reason', async () => {
    await sendPostClose(author, post, 'departed');

    const response = await sendPostClose(author, post, 'sold_out');

    expect(response.body.error.code).toBe('post_expired');
  });

  it('rejects another user', async () => {
    const response = await sendPostClose(await createUser(), post);

    expect(response.body.error.code).toBe('forbidden');
  });

  it('publishes post:state with state expired', async () => {
    const listener = await connectSocket(baseUrl, { roomIds: [post.room_id] });

    await sendPostClose(author, post);

    expect(await listener.waitForEvent('post:state')).toMatchObject({
      state: 'expired',
    });
  });

  it('publishes post:removed', async () => {
    const listener = await connectSocket(baseUrl, { roomIds: [post.room_id] });

    await sendPostClose(author, post);

    expect(await listener.waitForEvent('post:removed')).toEqual({
      post_id: post.id,
      revision: 1,
    });
  });
});

describe('expiry', () => {
  it('removes a post from the feed at ends_at, without the job', async () => {
    setClock(post.ends_at);

    expect(await listFeedTitles()).toEqual([]);
  });

  it('sets state to expired when expirePosts runs', async () => {
    setClock(post.ends_at);

    await expirePosts(dependencies);

    // Polls because a scheduled run of expirePosts may hold the row lock.
    await expect
      .poll(() => selectRows('posts'))
      .toMatchObject([{ state: 'expired' }]);
  });

  it('does not expire a post before ends_at', async () => {
    advanceClock(3 * HOUR_MS - 1);

    await expirePosts(dependencies);

    expect(await selectRows('posts')).toMatchObject([{ state: 'unverified' }]);
  });

  it('skips a post that another transaction has locked', async () => {
    await dependencies.database.transaction().execute(async transaction => {
      await lockPost(transaction, post.id);
      setClock(post.ends_at);

      await expirePosts(dependencies);

      expect(await selectRows('posts')).toMatchObject([
        { state: 'unverified' },
      ]);
    });
  });

  it('publishes post:removed', async () => {
    const listener = await connectSocket(baseUrl, { roomIds: [post.room_id] });
    setClock(post.ends_at);

    await expirePosts(dependencies);

    expect(await listener.waitForEvent('post:removed')).toEqual({
      post_id: post.id,
      revision: 1,
    });
  });
});
