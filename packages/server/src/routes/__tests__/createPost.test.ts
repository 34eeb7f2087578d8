import { DAY_MS, EVENT_POST_DEFAULTS, HOUR_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  createPost,
  createUser,
  fetchFeed,
  fetchPost,
  sendPost,
} from '../../__tests__/support/factories';
import { baseUrl, getTimestamp } from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';

describe('creating a post', () => {
  it('returns an unverified post at the given position', async () => {
    const author = await createUser({ handle: 'maple' });

    const response = await sendPost(author);

    expect(response.body).toMatchObject({
      author: { id: author.id, handle: 'maple' },
      state: 'unverified',
      confirm_count: 0,
      dispute_count: 0,
      display_lat: 41.908,
      display_lng: -87.677,
      distance_m: 0,
    });
  });

  it('ignores trust fields in the request', async () => {
    const post = await createPost({ state: 'verified', confirm_count: 9 });

    expect(post).toMatchObject({ state: 'unverified', confirm_count: 0 });
  });

  it('publishes post:created with the signed-out view of the post', async () => {
    const listener = await connectSocket(baseUrl, {
      roomIds: (await fetchFeed()).body.room_ids,
    });

    const post = await createPost();

    const event = await listener.waitForEvent('post:created');
    expect({ ...EVENT_POST_DEFAULTS, ...event }).toEqual(
      (await fetchPost(null, post)).body
    );
  });

  it('returns an error for every invalid field', async () => {
    const response = await sendPost(await createUser(), {
      title: 'ab',
      body: 'a'.repeat(501),
      details: { cuisine: 'a'.repeat(61) },
    });

    expect(response.body.error.fields).toEqual({
      title: 'Use at least 3 characters',
      body: 'Use at most 500 characters',
      'details.cuisine': 'Use at most 60 characters',
    });
  });
});

describe('the time window of a new post', () => {
  it('starts now and lasts 3 hours by default', async () => {
    expect(await createPost()).toMatchObject({
      starts_at: '2026-06-15T17:00:00.000Z',
      ends_at: '2026-06-15T20:00:00.000Z',
    });
  });

  it('ends 3 hours after a given start', async () => {
    const post = await createPost({ starts_at: '2026-06-16T09:00:00-05:00' });

    expect(post.ends_at).toBe('2026-06-16T17:00:00.000Z');
  });

  it.each([
    ['start in the past', -HOUR_MS, HOUR_MS],
    ['last exactly 7 days', 0, 7 * DAY_MS],
  ])('accepts times that %s', async (_name, startMs, endMs) => {
    const response = await sendPost(await createUser(), {
      starts_at: getTimestamp(startMs),
      ends_at: getTimestamp(endMs),
    });

    expect(response.status).toBe(201);
  });

  it.each([
    ['start more than 7 days ahead', 7 * DAY_MS + 1, 8 * DAY_MS, 'starts_at'],
    ['last more than 7 days', 0, 7 * DAY_MS + 1, 'ends_at'],
    ['end before it starts', 2 * HOUR_MS, HOUR_MS, 'ends_at'],
    ['end in the past', -2 * HOUR_MS, -HOUR_MS, 'ends_at'],
  ])('rejects times that %s', async (_name, startMs, endMs, field) => {
    const response = await sendPost(await createUser(), {
      starts_at: getTimestamp(startMs),
      ends_at: getTimestamp(endMs),
    });

    expect(Object.keys(response.body.error.fields)).toEqual([field]);
  });
});

describe('duration_minutes', () => {
  it('of 10,080 ends the post exactly 7 days after the server’s time', async () => {
    const post = await createPost({ duration_minutes: 10_080 });

    expect(post.ends_at).toBe(getTimestamp(7 * DAY_MS));
  });

  it.each([0, 1.5, 10_081])('of %d is rejected', async duration_minutes => {
    const response = await sendPost(await createUser(), { duration_minutes });

    expect(response.body.error.fields).toHaveProperty('duration_minutes');
  });
});
