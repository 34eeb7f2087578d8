import { describe, expect, it } from 'vitest';
import {
  createPost,
  createUser,
  createUsers,
  fetchPost,
} from '../../__tests__/support/factories';
import { requestAs } from '../../__tests__/support/testServer';

function sendUserUpdate(user, changes) {
  return requestAs(user).patch('/me').send(changes);
}

describe('GET /me', () => {
  it('returns the settings and no e-mail address', async () => {
    const user = await createUser({ handle: 'maple' });

    const response = await requestAs(user).get('/me');

    expect(response.body).toEqual({
      id: user.id,
      handle: 'maple',
      role: 'member',
      notify_follows: true,
      notify_pulse: true,
      notify_safety: true,
      notify_updates: true,
      is_banned: false,
      suspended_until: null,
      created_at: '2026-06-15T17:00:00.000Z',
    });
  });
});

describe('setting a handle', () => {
  it('keeps the letter case as typed', async () => {
    const user = await createUser({ handle: null });

    const response = await sendUserUpdate(user, { handle: 'Maple_42' });

    expect(response.body.handle).toBe('Maple_42');
  });

  it('rejects a handle that differs from a taken one only in letter case', async () => {
    await createUser({ handle: 'maple' });

    const response = await sendUserUpdate(await createUser(), {
      handle: 'Maple',
    });

    expect(response.body.error.code).toBe('handle_taken');
  });

  it('rejects a handle that impersonates staff', async () => {
    const response = await sendUserUpdate(await createUser(), {
      handle: 'Hereabouts_Moderator',
    });

    expect(response.body.error.fields).toEqual({
      handle: 'That handle looks like it belongs to our staff. Try another.',
    });
  });

  it.each([
    ['a moderator', { role: 'moderator' }],
    ['its current holder', { handle: 'admin' }],
  ])('accepts a staff handle from %s', async (_name, columns) => {
    const user = await createUser(columns);

    expect((await sendUserUpdate(user, { handle: 'admin' })).status).toBe(200);
  });

  it('responds with 200 and 409 to two concurrent requests for one handle', async () => {
    const users = await createUsers(2, { handle: null });

    const responses = await Promise.all(
      users.map(user => sendUserUpdate(user, { handle: 'maple' }))
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409,
    ]);
  });

  it('returns a field error for a handle with a space', async () => {
    const response = await sendUserUpdate(await createUser(), {
      handle: 'maple street',
    });

    expect(response.body.error.fields).toEqual({
      handle: 'Use only letters A to Z, digits and underscores',
    });
  });

  it('shows a new handle on earlier posts', async () => {
    const author = await createUser();
    const post = await createPost({ author });

    await sendUserUpdate(author, { handle: 'maple' });

    expect((await fetchPost(null, post)).body.author.handle).toBe('maple');
  });
});

describe('changing settings', () => {
  it('changes only the setting in the request', async () => {
    const response = await sendUserUpdate(await createUser(), {
      notify_pulse: false,
    });

    expect(response.body).toMatchObject({
      notify_follows: true,
      notify_pulse: false,
      notify_safety: true,
    });
  });

  it('ignores a role in the request', async () => {
    const response = await sendUserUpdate(await createUser(), {
      role: 'moderator',
    });

    expect(response.body.role).toBe('member');
  });
});
