import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createPost,
  createUser,
  fetchPost,
  moderateContent,
  offsetNorth,
  sendPostClose,
} from '../../__tests__/support/factories';
import { advanceClock, requestAs } from '../../__tests__/support/testServer';

function fetchOwnPosts(user, query = {}) {
  return requestAs(user).get('/me/posts').query(query);
}

describe('reading one post', () => {
  it('measures distance_m from the position of the viewer', async () => {
    const response = await fetchPost(
      null,
      await createPost(),
      offsetNorth(CITY_CENTER, 412)
    );

    expect(response.body.distance_m).toBe(412);
  });

  it('has a null distance_m without a position', async () => {
    const response = await fetchPost(null, await createPost());

    expect(response.body.distance_m).toBeNull();
  });

  it('returns not_found for an unknown id', async () => {
    const response = await fetchPost(null, { id: randomUUID() });

    expect(response.body.error.code).toBe('not_found');
  });

  it('returns validation_failed for an id that is not a UUID', async () => {
    const response = await fetchPost(null, { id: '42' });

    expect(response.body.error.code).toBe('validation_failed');
  });
});

describe('listing own posts', () => {
  it('includes expired, closed and hidden posts, newest first', async () => {
    const author = await createUser();
    await createPost({ author });
    advanceClock(3 * HOUR_MS);
    await sendPostClose(author, await createPost({ author }), 'sold_out');
    advanceClock(MINUTE_MS);
    await moderateContent('hide', 'post', await createPost({ author }));

    const response = await fetchOwnPosts(author);

    expect(response.body.posts).toMatchObject([
      { state: 'hidden' },
      { state: 'expired', close_reason: 'sold_out' },
      { state: 'expired', close_reason: null },
    ]);
  });

  it('excludes the posts of other users', async () => {
    await createPost();

    const response = await fetchOwnPosts(await createUser());

    expect(response.body).toEqual({ posts: [], next_cursor: null });
  });

  it('rejects a malformed cursor', async () => {
    const response = await fetchOwnPosts(await createUser(), {
      cursor: 'abcd',
    });

    expect(Object.keys(response.body.error.fields)).toEqual(['cursor']);
  });
});
