// Creates, resolves and deletes bearer-token sessions.

import { randomBytes } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  SESSION_IDLE_TIMEOUT_DAYS,
  type SessionRequest,
  type SessionResponse,
  type User,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import { compileSelectList, executePrepared } from '../../db/preparedQueries';
import type { Row } from '../../db/tables';
import { findUserByEmail, registerUser } from '../accounts/registration';
import { toUser, USER_COLUMNS, type UserViewRow } from '../accounts/users';
import { ApiError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { getSessionRoomId, getUserRoomId } from '../events/rooms';
import { hashToken } from './hashes';
import { redeemSignInCode } from './signInCodes';

export interface Session {
  tokenHash: string;
  user: User;
}

const USER_SELECT_LIST = compileSelectList(USER_COLUMNS);

// `last_used_at` is updated at most once per interval, so most requests only read.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

/** A session has expired if its `last_used_at` is at or before the result. */
function getIdleCutoff(now: Date): Date {
  return new Date(now.getTime() - SESSION_IDLE_TIMEOUT_DAYS * DAY_MS);
}

export async function issueSessionToken(
  { clock, database }: Pick<Dependencies, 'clock' | 'database'>,
  userId: string
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = clock.getNow();
  await database
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      created_at: now,
      last_used_at: now,
    })
    .execute();
  return token;
}

/** Creates the account on its first sign-in. */
export async function createSession(
  dependencies: Dependencies,
  request: SessionRequest,
  ip: string | undefined
): Promise<SessionResponse> {
  await redeemSignInCode(dependencies, request, ip);

  const user =
    (await findUserByEmail(dependencies.database, request.email)) ??
    (await registerUser(dependencies, request.email));
  if (user.deletion_requested_at)
    throw new ApiError('account_frozen', 'The account is awaiting deletion');

  return {
    token: await issueSessionToken(dependencies, user.id),
    user: toUser(user, dependencies.clock.getNow()),
  };
}

/** Resolves with null without `authorizationHeader`, and rejects if it is invalid. */
export async function resolveSession(
  { clock, database, pool }: Dependencies,
  authorizationHeader: string | undefined
): Promise<Session | null> {
  if (authorizationHeader === undefined) return null;

  const now = clock.getNow();
  const tokenHash = hashToken(
    /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1] ?? ''
  );
  const query = sql<UserViewRow & Pick<Row<'sessions'>, 'last_used_at'>>`
    select ${USER_SELECT_LIST}, last_used_at
    from sessions join users on users.id = user_id
    where token_hash = ${tokenHash} and last_used_at > ${getIdleCutoff(now)}
      and deletion_requested_at is null
  `;
  const [row] = await executePrepared(pool, query.compile(database));
  if (!row)
    throw new ApiError(
      'unauthenticated',
      'The bearer token is invalid or expired'
    );

  if (now.getTime() - row.last_used_at.getTime() >= LAST_USED_RESOLUTION_MS) {
    await database
      .updateTable('sessions')
      .set({ last_used_at: now })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return { tokenHash, user: toUser(row, now) };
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

export async function deleteUserSessions(
  { database, events }: Dependencies,
  userId: string
): Promise<void> {
  await database.deleteFrom('sessions').where('user_id', '=', userId).execute();
  events.disconnectRoom(getUserRoomId(userId));
}

export async function deleteExpiredSessions({
  clock,
  database,
}: Dependencies): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('last_used_at', '<=', getIdleCutoff(clock.getNow()))
    .execute();
}
