import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../__tests__/support/factories';
import {
  dependencies,
  getTimestamp,
  requestAs,
} from '../../__tests__/support/testServer';
import { setUserRole } from '../../services/accounts/users';

const AUTHOR_ROUTES = [
  ['delete', '/posts/:id'],
  ['post', '/posts/:id/close'],
  ['delete', '/updates/:id'],
  ['post', '/questions/:id/close'],
  ['delete', '/follows/:id'],
];

const MEMBER_ROUTES = [
  ['post', '/posts'],
  ['patch', '/posts/:id'],
  ['put', '/posts/:id/vote'],
  ['post', '/posts/:id/updates'],
  ['post', '/photos'],
  ['post', '/questions'],
  ['post', '/questions/:id/answers'],
  ['post', '/follows'],
  ['post', '/reports'],
];

const MODERATOR_ROUTES = [
  ['get', '/moderation/queue'],
  ['get', '/moderation/accounts/:id'],
  ['get', '/moderation/accounts/:id/content'],
  ['post', '/moderation/actions'],
];

const USER_ROUTES = [
  ['delete', '/auth/sessions/current'],
  ['get', '/me'],
  ['patch', '/me'],
  ['post', '/me/deletion'],
  ['get', '/me/posts'],
  ['get', '/me/questions'],
  ['get', '/me/answers'],
  ['get', '/me/blocks'],
  ['put', '/me/blocks/:id'],
  ['delete', '/me/blocks/:id'],
  ['get', '/me/notifications'],
  ['post', '/me/notifications/read'],
  ['put', '/me/device-token'],
  ['get', '/follows'],
];

const ALL_ROUTES = [
  ...USER_ROUTES,
  ...AUTHOR_ROUTES,
  ...MEMBER_ROUTES,
  ...MODERATOR_ROUTES,
];

async function fetchErrorCode(user, method, path) {
  const response = await requestAs(user)[method](
    path.replace(':id', randomUUID())
  );
  return response.body.error?.code;
}

describe('a signed-out caller', () => {
  it.each(ALL_ROUTES)('cannot %s %s', async (method, path) => {
    expect(await fetchErrorCode(null, method, path)).toBe('unauthenticated');
  });
});

describe('a user without a handle', () => {
  it.each([...AUTHOR_ROUTES, ...MEMBER_ROUTES])(
    'cannot %s %s',
    async (method, path) => {
      const user = await createUser({ handle: null });

      expect(await fetchErrorCode(user, method, path)).toBe('handle_required');
    }
  );
});

describe('a suspended user', () => {
  it.each([...MEMBER_ROUTES, ...MODERATOR_ROUTES])(
    'cannot %s %s',
    async (method, path) => {
      const user = await createUser({
        role: 'moderator',
        suspended_until: getTimestamp(DAY_MS),
      });

      expect(await fetchErrorCode(user, method, path)).toBe(
        'account_suspended'
      );
    }
  );

  it.each(AUTHOR_ROUTES)(
    'does not receive account_suspended for %s %s',
    async (method, path) => {
      const user = await createUser({ suspended_until: getTimestamp(DAY_MS) });

      expect(await fetchErrorCode(user, method, path)).not.toBe(
        'account_suspended'
      );
    }
  );
});

describe('a banned user', () => {
  const allowedRoutes = USER_ROUTES.filter(
    ([method, path]) =>
      method === 'get' || path.startsWith('/auth/') || path === '/me/deletion'
  );
  const createBannedUser = () =>
    createUser({ role: 'moderator', banned_at: getTimestamp() });

  it.each(ALL_ROUTES.filter(route => !allowedRoutes.includes(route)))(
    'cannot %s %s',
    async (method, path) => {
      expect(await fetchErrorCode(await createBannedUser(), method, path)).toBe(
        'account_banned'
      );
    }
  );

  it.each(allowedRoutes)(
    'does not receive account_banned for %s %s',
    async (method, path) => {
      expect(
        await fetchErrorCode(await createBannedUser(), method, path)
      ).not.toBe('account_banned');
    }
  );
});

describe('a member', () => {
  it.each(MODERATOR_ROUTES)('cannot %s %s', async (method, path) => {
    expect(await fetchErrorCode(await createUser(), method, path)).toBe(
      'forbidden'
    );
  });
});

describe('setUserRole', () => {
  it('grants the existing session of a new moderator access to the queue', async () => {
    const user = await createUser();

    await setUserRole(dependencies.database, user.handle, 'moderator');

    expect((await requestAs(user).get('/moderation/queue')).status).toBe(200);
  });

  it('revokes access to the queue from the existing session of a former moderator', async () => {
    const user = await createUser({ role: 'moderator' });

    await setUserRole(dependencies.database, user.handle, 'member');

    expect((await requestAs(user).get('/moderation/queue')).status).toBe(403);
  });

  it('ignores the letter case of the handle', async () => {
    await createUser({ handle: 'Maple' });

    expect(await setUserRole(dependencies.database, 'mAPLE', 'moderator')).toBe(
      true
    );
  });

  it('returns false for an unknown handle', async () => {
    expect(
      await setUserRole(dependencies.database, 'nobody', 'moderator')
    ).toBe(false);
  });
});
