// Creates, resolves and ends bearer-token sessions.

import { randomBytes } from 'node:crypto';
import type { SessionRequest, SessionResponse, User } from '@hereabouts/shared';
import { executePrepared } from '../../db/executePrepared';
import { toUser, USER_COLUMNS } from '../accounts/users';
import { ApiError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { getSessionRoomId } from '../events/rooms';
import { hashToken } from './hashes';
import { canonicalizeEmail, redeemSignInCode } from './signInCodes';

export interface Session {
  tokenHash: string;
  user: User;
}

export async function issueSessionToken(
  { clock, database }: Pick<Dependencies, 'clock' | 'database'>,
  userId: string
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      created_at: clock.getNow(),
    })
    .execute();
  return token;
}

/** Creates the account on its first sign-in. */
export async function createSession(
  dependencies: Dependencies,
  request: SessionRequest
): Promise<SessionResponse> {
  await redeemSignInCode(dependencies, request);

  const now = dependencies.clock.getNow();
  const email = canonicalizeEmail(request.email);
  const user = await dependencies.database
    .insertInto('users')
    .values({ email, created_at: now })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (user.deletion_requested_at)
    throw new ApiError('account_frozen', 'The account is awaiting deletion');

  return {
    token: await issueSessionToken(dependencies, user.id),
    user: toUser(user, now),
  };
}

/** No header means signed out. Any header but a valid one is refused. */
export async function resolveSession(
  { clock, database, pool }: Dependencies,
  authorizationHeader: string | undefined
): Promise<Session | null> {
  if (authorizationHeader === undefined) return null;

  const tokenHash = hashToken(
    /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1] ?? ''
  );
  const [user] = await executePrepared(
    pool,
    database
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.user_id')
      .select(USER_COLUMNS)
      .where('token_hash', '=', tokenHash)
      .where('deletion_requested_at', 'is', null)
  );
  if (!user)
    throw new ApiError('unauthenticated', 'The bearer token is invalid');

  return { tokenHash, user: toUser(user, clock.getNow()) };
}

export async function deleteSession(
  { database, events }: Dependencies,
  { tokenHash }: Session
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('token_hash', '=', tokenHash)
    .execute();
  events.disconnectRoom(getSessionRoomId(tokenHash));
}
