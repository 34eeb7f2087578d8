// Reads, locks and updates rows of `users`, and converts them to User and Author.

import type {
  AccountStatus,
  Author,
  Role,
  UpdateUserRequest,
  User,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from '../../db/database';
import type { Row } from '../../db/tables';
import {
  ApiError,
  createNotFoundError,
  createValidationError,
} from '../errors/ApiError';
import { assertNotSuspended } from '../auth/permissions';
import type { Dependencies } from '../dependencies';
import { isUserVisibleTo } from '../visibility';
import { isStaffHandle } from './isStaffHandle';

export const USER_COLUMNS = [
  'users.id',
  'users.handle',
  'users.role',
  'users.notify_follows',
  'users.notify_pulse',
  'users.notify_safety',
  'users.notify_updates',
  'users.suspended_until',
  'users.banned_at',
  'users.created_at',
] as const;

export type UserViewRow = Pick<
  Row<'users'>,
  Exclude<keyof User, 'is_banned'> | 'banned_at'
>;

export function toUser(row: UserViewRow, now: Date): User {
  return {
    id: row.id,
    handle: row.handle,
    role: row.role,
    notify_follows: row.notify_follows,
    notify_pulse: row.notify_pulse,
    notify_safety: row.notify_safety,
    notify_updates: row.notify_updates,
    suspended_until:
      row.suspended_until && row.suspended_until > now
        ? row.suspended_until.toISOString()
        : null,
    is_banned: row.banned_at !== null,
    created_at: row.created_at.toISOString(),
  };
}

export function selectAuthor(userIdColumn: string) {
  return sql<Author>`(
    select json_build_object('id', users.id, 'handle', users.handle)
    from users where users.id = ${sql.ref(userIdColumn)}
  )`.as('author');
}

export function lockUser(
  transaction: Database,
  userId: string
): Promise<Row<'users'>> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('user', userId));
}

/** Serializes a user's writes with each other and with the account's freeze. */
export async function lockActiveUser(
  transaction: Database,
  userId: string
): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletion_requested_at', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new ApiError('unauthenticated', 'The account is awaiting deletion')
    );
}

export async function assertAuthorVisible(
  database: Database,
  viewerId: string | null,
  userId: string
): Promise<void> {
  await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('handle', 'is not', null)
    .where(isUserVisibleTo(viewerId, 'users.id'))
    .executeTakeFirstOrThrow(() => createNotFoundError('user', userId));
}

/** An unknown `userId` counts as deleted, because a purge leaves no row. */
export async function getAccountStatus(
  { database }: Dependencies,
  userId: string
): Promise<AccountStatus> {
  const activeUser = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletion_requested_at', 'is', null)
    .executeTakeFirst();
  return { is_deleted: !activeUser };
}

export async function updateUser(
  { clock, database }: Dependencies,
  user: User,
  changes: UpdateUserRequest
): Promise<User> {
  if (Object.keys(changes).length === 0) return user;
  // `handle` is public text, so it has checks that the `notify_*` settings do not.
  if (changes.handle && changes.handle !== user.handle) {
    // An account that starts suspended still needs its first handle.
    if (user.handle !== null) assertNotSuspended(user);
    if (user.role !== 'moderator' && isStaffHandle(changes.handle))
      throw createValidationError({
        handle: 'That handle looks like it belongs to our staff. Try another.',
      });
  }

  try {
    const row = await database
      .updateTable('users')
      .set(changes)
      .where('id', '=', user.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return toUser(row, clock.getNow());
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.constraint === 'users_handle_key'
    ) {
      throw new ApiError('handle_taken', 'handle belongs to another user');
    }
    throw error;
  }
}

/** Returns false when no user has `handle`. */
export async function setUserRole(
  database: Database,
  handle: string,
  role: Role
): Promise<boolean> {
  const result = await database
    .updateTable('users')
    .set({ role })
    .where(sql`lower(handle)`, '=', handle.toLowerCase())
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}
