import { DAY_MS, HOUR_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  createUser,
  fetchFeed,
  sendAccountDeletion,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  baseUrl,
  dependencies,
  requestAs,
  selectRows,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import { purgeFrozenAccounts } from '../../services/accounts/deletion';
import {
  deleteExpiredSessions,
  issueSessionToken,
} from '../../services/auth/sessions';

async function createSecondSession(user) {
  return { token: await issueSessionToken(dependencies, user.id) };
}

function sendSignOut(user) {
  return requestAs(user).delete('/auth/sessions/current');
}

describe('bearer tokens', () => {
  it.each(['Bearer unknown', 'Bearer', 'Basic dXNlcg=='])(
    'rejects the header %j even on a public route',
    async header => {
      const response = await fetchFeed().set('Authorization', header);

      expect(response.body.error.code).toBe('unauthenticated');
    }
  );

  it('stores only a hash of the token', async () => {
    const user = await createUser();

    const [session] = await selectRows('sessions');

    expect(JSON.stringify(session)).not.toContain(user.token);
  });
});

describe('signing out', () => {
  it('invalidates the token', async () => {
    const user = await createUser();

    await sendSignOut(user).expect(204);

    expect((await requestAs(user).get('/me')).status).toBe(401);
  });

  it('keeps the session on another device', async () => {
    const user = await createUser();
    const otherDevice = await createSecondSession(user);

    await sendSignOut(user).expect(204);

    expect((await requestAs(otherDevice).get('/me')).status).toBe(200);
  });

  it('disconnects the sockets of the session', async () => {
    const user = await createUser();
    const { socket } = await connectSocket(baseUrl, { user });

    await sendSignOut(user);

    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe('signing out everywhere', () => {
  it('invalidates every token of the user and no other', async () => {
    const [user, neighbor] = [await createUser(), await createUser()];
    await createSecondSession(user);

    await requestAs(user).delete('/auth/sessions').expect(204);

    expect(await selectRows('sessions')).toMatchObject([
      { user_id: neighbor.id },
    ]);
  });

  it('disconnects the sockets of other sessions', async () => {
    const user = await createUser();
    const { socket } = await connectSocket(baseUrl, {
      user: await createSecondSession(user),
    });

    await requestAs(user).delete('/auth/sessions');

    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe('session expiry', () => {
  it('rejects a token after 180 days without use', async () => {
    const user = await createUser();

    advanceClock(180 * DAY_MS);

    expect((await requestAs(user).get('/me')).status).toBe(401);
  });

  it('restarts the 180 days with each use', async () => {
    const user = await createUser();
    advanceClock(180 * DAY_MS - 1);
    await fetchFeed({ viewer: user }).expect(200);

    advanceClock(180 * DAY_MS - 1);

    expect((await requestAs(user).get('/me')).status).toBe(200);
  });

  it('deletes only expired sessions in deleteExpiredSessions', async () => {
    await createUser();
    advanceClock(180 * DAY_MS);
    const activeUser = await createUser();

    await deleteExpiredSessions(dependencies);

    expect(await selectRows('sessions')).toMatchObject([
      { user_id: activeUser.id },
    ]);
  });
});

describe('GET /auth/accounts/:id', () => {
  async function fetchStatus(user) {
    return (await requestAs().get(`/auth/accounts/${user.id}`)).body;
  }

  it('returns is_deleted: false after a sign-out', async () => {
    const user = await createUser();
    await sendSignOut(user);

    expect(await fetchStatus(user)).toEqual({ is_deleted: false });
  });

  it('returns is_deleted: true after a deletion request', async () => {
    const user = await createUser();
    await sendAccountDeletion(user);

    expect(await fetchStatus(user)).toEqual({ is_deleted: true });
  });

  it('returns is_deleted: true after the purge', async () => {
    const user = await createUser();
    await sendAccountDeletion(user);
    advanceClock(HOUR_MS);
    await purgeFrozenAccounts(dependencies);

    expect(await fetchStatus(user)).toEqual({ is_deleted: true });
  });
});
