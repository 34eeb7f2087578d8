import { expect, it, onTestFinished } from 'vitest';
import { createReleasedDatabase } from '../../__tests__/support/releasedDatabase';
import { findUserByEmail } from '../../services/accounts/registration';
import { calculateHmac, hashToken } from '../../services/auth/hashes';
import { resolveSession } from '../../services/auth/sessions';
import { redeemSignInCode } from '../../services/auth/signInCodes';
import { createDatabase, createPool } from '../database';
import { migrateDatabase } from '../migrate';

const AUTH_SECRET = 'secret';

/** Runs `statement` on the released schema, migrates, and returns dependencies. */
async function migrateRows(statement, values = []) {
  const { url, runQuery } = await createReleasedDatabase();
  await runQuery(statement, values);
  await migrateDatabase(url);

  const pool = createPool(url, () => undefined);
  onTestFinished(() => pool.end());
  return {
    pool,
    database: createDatabase(pool),
    clock: { getNow: () => new Date() },
    config: { authSecret: AUTH_SECRET },
  };
}

it('keeps two spellings of a Gmail address as separate accounts', async () => {
  const { database } = await migrateRows(`
    insert into users (email, handle, created_at) values
      ('a.nn@gmail.com', 'older', '2026-01-01'),
      ('an.n@gmail.com', 'newer', '2026-01-02')
  `);

  const users = await Promise.all(
    ['a.nn@gmail.com', 'an.n@gmail.com', 'ann@gmail.com'].map(email =>
      findUserByEmail(database, email)
    )
  );

  expect(users.map(user => user.handle)).toEqual(['older', 'newer', 'older']);
});

it('keeps a session that was created more than 180 days ago', async () => {
  const dependencies = await migrateRows(
    `with new_user as (
      insert into users (email, handle, created_at)
      values ('ann@example.org', 'ann', '2020-01-01') returning *
    ) insert into sessions select $1, id, created_at from new_user`,
    [hashToken('token')]
  );

  const session = await resolveSession(dependencies, 'Bearer token');

  expect(session.user.handle).toBe('ann');
});

it('keeps an unexpired sign-in code', async () => {
  const request = { email: 'ann@example.org', code: '123456' };
  const dependencies = await migrateRows(
    `insert into sign_in_codes (email_hmac, code_hmac, expires_at)
    values ($1, $2, now() + interval '10 minutes')`,
    [
      calculateHmac(AUTH_SECRET, 'email', request.email),
      calculateHmac(AUTH_SECRET, 'code', request.email, request.code),
    ]
  );

  await expect(
    redeemSignInCode(dependencies, request, '192.0.2.1')
  ).resolves.toBeUndefined();
});
