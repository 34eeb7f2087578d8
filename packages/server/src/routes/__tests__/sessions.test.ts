import { describe, expect, it } from 'vitest';
import { createUser, fetchFeed } from '../../__tests__/support/factories';
import {
  baseUrl,
  dependencies,
  requestAs,
  selectRows,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import { issueSessionToken } from '../../services/auth/sessions';

function sendSignOut(user) {
  return requestAs(user).delete('/auth/sessions/current');
}

describe('bearer tokens', () => {
  it.each(['Bearer unknown', 'Bearer', 'Basic dXNlcg=='])(
    'refuses the header %j even on a public route',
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
    const otherDevice = {
      token: await issueSessionToken(dependencies, user.id),
    };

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
