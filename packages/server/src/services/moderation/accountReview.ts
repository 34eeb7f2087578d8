// Account review: an account's status, moderation history and content.

import {
  PAGE_SIZE,
  type AccountReview,
  type Author,
  type ModerationQueueResponse,
  type PageQuery,
  type User,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { toUser } from '../accounts/users';
import type { Dependencies } from '../dependencies';
import { createNotFoundError } from '../errors/ApiError';
import { fetchNewestFirst } from '../pagination';
import {
  assertNotOwnAccount,
  calculateVersion,
  selectActionRecords,
} from './actionRecords';
import { selectItems, toItem } from './moderationItems';

const MIN_CONFIRMED_POST_COUNT = 3;
const ROW_COUNT = sql<number>`count(*)::int`;

/** False for a sighting or claim that has never been in the queue. */
const IS_REVIEWABLE = sql<boolean>`(
  coalesce(updates.type, 'text') = 'text'
  or exists (select from reports where reports.update_id = updates.id)
)`;

export function calculateAccountVersion(
  dependencies: Dependencies,
  user: User
): number {
  return calculateVersion(dependencies, [user.is_banned, user.suspended_until]);
}

function getReviewedUser(
  database: Database,
  moderator: Author,
  userId: string
) {
  assertNotOwnAccount(moderator.id, userId);
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('handle', 'is not', null)
    .where('deletion_requested_at', 'is', null)
    .$narrowType<{ handle: string }>()
    .executeTakeFirstOrThrow(() => createNotFoundError('user', userId));
}

function countActivity(database: Database, userId: string) {
  return database
    .selectNoFrom([
      sql<number>`(select ${ROW_COUNT} from contents where author_id = ${userId})`.as(
        'content_count'
      ),
      sql<AccountReview['reports_made']>`(
        select json_build_object(
          'total_count', count(*),
          'dismissed_count', count(*) filter (where status = 'dismissed')
        )
        from reports where reporter_id = ${userId}
      )`.as('reports_made'),
      sql<AccountReview['reports_received']>`(
        select json_build_object(
          'total_count', count(*),
          'deleted_content_count', count(*) filter (where target_id is null)
        )
        from reports where author_id = ${userId} and reporter_id is not null
      )`.as('reports_received'),
    ])
    .executeTakeFirstOrThrow();
}

/** Counts only: no response names the posts that an account confirmed. */
async function listFrequentConfirmers(
  database: Database,
  userId: string
): Promise<AccountReview['frequent_confirmers']> {
  const counts = database
    .selectFrom('posts')
    .innerJoin('votes', 'votes.post_id', 'posts.id')
    .select(['votes.user_id', ROW_COUNT.as('confirmed_post_count')])
    .where('posts.author_id', '=', userId)
    .where('votes.kind', '=', 'confirm')
    .groupBy('votes.user_id')
    .having(ROW_COUNT, '>=', MIN_CONFIRMED_POST_COUNT);

  const rows = await database
    .selectFrom(counts.as('counts'))
    .innerJoin('users', 'users.id', 'counts.user_id')
    .select([
      'id',
      'handle',
      sql<boolean>`banned_at is not null`.as('is_banned'),
      'created_at',
      'confirmed_post_count',
    ])
    .where('deletion_requested_at', 'is', null)
    .orderBy(sql`confirmed_post_count desc, created_at desc, handle`)
    .$narrowType<{ handle: string }>()
    .limit(PAGE_SIZE)
    .execute();
  return rows.map(row => ({
    ...row,
    created_at: row.created_at.toISOString(),
  }));
}

async function listActions(
  database: Database,
  userId: string
): Promise<AccountReview['actions']> {
  const rows = await selectActionRecords(database, userId)
    .select([
      'id',
      'action',
      'target_type',
      sql<Author | null>`(
        select json_build_object('id', id, 'handle', handle) from users
        where id = moderator_id and deletion_requested_at is null
      )`.as('moderator'),
      'created_at',
    ])
    .limit(PAGE_SIZE)
    .execute();
  return rows.map(row => ({
    ...row,
    created_at: row.created_at.toISOString(),
  }));
}

export async function getAccountReview(
  dependencies: Dependencies,
  moderator: Author,
  userId: string
): Promise<AccountReview> {
  const { clock, database } = dependencies;
  const row = await getReviewedUser(database, moderator, userId);
  const user = toUser(row, clock.getNow());

  return {
    id: user.id,
    handle: row.handle,
    role: user.role,
    is_banned: user.is_banned,
    suspended_until: user.suspended_until,
    created_at: user.created_at,
    version: calculateAccountVersion(dependencies, user),
    ...(await countActivity(database, userId)),
    frequent_confirmers: await listFrequentConfirmers(database, userId),
    actions: await listActions(database, userId),
  };
}

/** Newest first, including hidden and ended content. */
export async function listAccountContent(
  dependencies: Dependencies,
  moderator: Author,
  userId: string,
  { cursor }: PageQuery
): Promise<ModerationQueueResponse> {
  await getReviewedUser(dependencies.database, moderator, userId);
  const page = await fetchNewestFirst(
    selectItems(dependencies)
      .where('contents.author_id', '=', userId)
      .where(IS_REVIEWABLE),
    'contents',
    cursor
  );

  return {
    items: page.rows.map(row => toItem(dependencies, row)),
    next_cursor: page.nextCursor,
  };
}
