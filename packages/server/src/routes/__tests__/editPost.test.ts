import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPost,
  createUser,
  createVotes,
  sendPostClose,
  sendPostEdit,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  baseUrl,
  getTimestamp,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';

let author;
let post;

beforeEach(async () => {
  author = await createUser();
  post = await createPost({
    author,
    body: 'By the park',
    details: { cuisine: 'Tacos' },
  });
});

describe('editing a post', () => {
  it('changes only the fields in the request', async () => {
    const response = await sendPostEdit(author, post, { title: 'Tamales' });

    expect(response.body).toMatchObject({
      title: 'Tamales',
      body: 'By the park',
      details: { cuisine: 'Tacos' },
    });
  });

  it('changes the times', async () => {
    const times = {
      starts_at: getTimestamp(HOUR_MS),
      ends_at: getTimestamp(DAY_MS),
    };

    const response = await sendPostEdit(author, post, times);

    expect(response.body).toMatchObject(times);
  });

  it('clears the body', async () => {
    expect((await sendPostEdit(author, post, { body: '' })).body.body).toBe('');
  });

  it('replaces details as a whole', async () => {
    const response = await sendPostEdit(author, post, {
      details: { queue_length: 'long' },
    });

    expect(response.body.details).toEqual({ queue_length: 'long' });
  });

  it('changes neither the category nor the position', async () => {
    const response = await sendPostEdit(author, post, {
      category: 'deal',
      lat: 0,
    });

    expect(response.body).toMatchObject({
      category: 'food_truck',
      lat: 41.908,
    });
  });

  it('publishes post:updated with the new title', async () => {
    const listener = await connectSocket(baseUrl, { roomIds: [post.room_id] });

    await sendPostEdit(author, post, { title: 'Tamales' });

    expect(await listener.waitForEvent('post:updated')).toMatchObject({
      id: post.id,
      title: 'Tamales',
    });
  });
});

describe('the votes of an edited post', () => {
  beforeEach(() => createVotes(post, 'confirm', 3));

  it('are reset', async () => {
    const response = await sendPostEdit(author, post, { title: 'Tamales' });

    expect(response.body).toMatchObject({
      state: 'unverified',
      confirm_count: 0,
      trust_score: 0,
      last_confirmed_at: null,
    });
  });

  it('are reset in post:state', async () => {
    const listener = await connectSocket(baseUrl, { roomIds: [post.room_id] });

    await sendPostEdit(author, post, { title: 'Tamales' });

    expect(await listener.waitForEvent('post:state')).toMatchObject({
      state: 'unverified',
      confirm_count: 0,
    });
  });

  it.each([
    ['no field', {}],
    ['the same title with spaces', { title: ' Tacos on Damen ' }],
    [
      'the same time in another offset',
      { starts_at: '2026-06-15T12:00:00-05:00' },
    ],
    [
      'the same details with an empty field',
      { details: { vendor_name: '', cuisine: 'Tacos' } },
    ],
  ])('are kept when the request has %s', async (_name, changes) => {
    const response = await sendPostEdit(author, post, changes);

    expect(response.body.confirm_count).toBe(3);
  });
});

describe('the limits of an edit', () => {
  it('accepts an edit at 30 minutes', async () => {
    advanceClock(30 * MINUTE_MS);

    expect(
      (await sendPostEdit(author, post, { title: 'Tamales' })).status
    ).toBe(200);
  });

  it('rejects an edit after 30 minutes, even after an earlier edit', async () => {
    advanceClock(30 * MINUTE_MS);
    await sendPostEdit(author, post, { title: 'Tamales' });
    advanceClock(1);

    const response = await sendPostEdit(author, post, { title: 'Tortas' });

    expect(response.body.error.code).toBe('edit_window_closed');
  });

  it('rejects another user', async () => {
    const response = await sendPostEdit(await createUser(), post, {
      title: 'Tamales',
    });

    expect(response.body.error.code).toBe('forbidden');
  });

  it('rejects a closed post', async () => {
    await sendPostClose(author, post);

    const response = await sendPostEdit(author, post, { title: 'Tamales' });

    expect(response.body.error.code).toBe('post_expired');
  });

  it('rejects a starts_at after the stored ends_at', async () => {
    const response = await sendPostEdit(author, post, {
      starts_at: getTimestamp(4 * HOUR_MS),
    });

    expect(response.body.error.fields).toEqual({
      ends_at: 'The end must be after the start',
    });
  });

  it('rejects the details of another category', async () => {
    const response = await sendPostEdit(author, post, {
      details: { pet_name: 'Biscuit' },
    });

    expect(Object.keys(response.body.error.fields)).toEqual(['details']);
  });
});
