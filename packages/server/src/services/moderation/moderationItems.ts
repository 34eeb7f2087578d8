// Content as a moderator sees it, with its reports and its version.

import {
  calculateTrustState,
  type AccountSummary,
  type ContentTarget,
  type ModerationItem,
  type VoteCounts,
} from '@hereabouts/shared';
import { sql, type InferResult } from 'kysely';
import { selectAuthor } from '../accounts/users';
import type { Dependencies } from '../dependencies';
import { createNotFoundError } from '../errors/ApiError';
import { toSignedPhoto } from '../photos/photoView';
import { omitContactIfEnded } from '../posts/postView';
import { PRIVATE_UPDATE_COLUMNS, toPrivateFields } from '../updates/updateView';
import { calculateVersion } from './actionRecords';
import { IS_COUNTED_REPORT } from './reports';

const ITEM_REPORTS = sql`(
  select reason, reporter_id from reports
  where target_id = contents.id and target_type = contents.type
    and status <> 'dismissed' and ${IS_COUNTED_REPORT}
) as item_reports`;

const REASONS = sql<ModerationItem['reasons']>`(
  select coalesce(json_agg(counts order by report_count desc, reason), '[]')
  from (select reason, count(*) as report_count from ${ITEM_REPORTS} group by reason) as counts
)`;

const REPORTERS = sql<AccountSummary[]>`(
  select coalesce(json_agg(reporters order by created_at desc, id), '[]')
  from (
    select id, handle, banned_at is not null as is_banned, created_at
    from ${ITEM_REPORTS} join users on users.id = reporter_id
  ) as reporters
)`;

/** Applies no visibility rule. */
export function selectItems({ clock, database }: Dependencies) {
  return database
    .selectFrom('contents')
    .leftJoin('posts', join =>
      join
        .onRef('posts.id', '=', 'contents.id')
        .on('contents.type', '=', 'post')
    )
    .leftJoin('answers', join =>
      join
        .onRef('answers.id', '=', 'contents.id')
        .on('contents.type', '=', 'answer')
    )
    .leftJoin('questions', join =>
      join.on(
        'questions.id',
        '=',
        sql`case contents.type when 'question' then contents.id else answers.question_id end`
      )
    )
    .leftJoin('updates', join =>
      join
        .onRef('updates.id', '=', 'contents.id')
        .on('contents.type', '=', 'update')
    )
    .leftJoin('posts as updated_posts', 'updated_posts.id', 'updates.post_id')
    .select([
      ...PRIVATE_UPDATE_COLUMNS,
      'contents.id',
      'contents.type',
      'contents.hidden_by',
      'contents.created_at',
      'posts.starts_at',
      'posts.ends_at',
      'posts.close_reason',
      'posts.photos',
      selectAuthor('contents.author_id'),
      sql<string | null>`coalesce(posts.id, updates.post_id)`.as('post_id'),
      sql<string>`coalesce(posts.title, updated_posts.title, questions.text)`.as(
        'title'
      ),
      sql<string>`coalesce(posts.body, answers.text, updates.text, '')`.as(
        'text'
      ),
      sql<ModerationItem['kind']>`case when posts.id is not null then
        json_build_object('category', posts.category, 'details', posts.details)
      end`.as('kind'),
      sql<VoteCounts | null>`case when posts.id is not null then
        json_build_object('confirm_count', posts.confirm_count, 'dispute_count', posts.dispute_count)
      end`.as('vote_counts'),
      sql<boolean>`(
        select coalesce(suspended_until > ${clock.getNow()}, false)
        from users where users.id = contents.author_id
      )`.as('is_author_suspended'),
      REASONS.as('reasons'),
      REPORTERS.as('reporters'),
    ]);
}

export function toItem(
  dependencies: Dependencies,
  row: InferResult<ReturnType<typeof selectItems>>[number]
): ModerationItem {
  const { kind, close_reason, ends_at } = row;
  const now = dependencies.clock.getNow();

  return {
    target_type: row.type,
    target_id: row.id,
    author: row.author,
    is_author_suspended: row.is_author_suspended,
    kind:
      kind &&
      ends_at &&
      omitContactIfEnded(kind, { close_reason, ends_at }, now),
    title: row.title,
    text: row.text,
    photos: row.photos?.map(photo => toSignedPhoto(dependencies, photo)) ?? [],
    ...toPrivateFields(dependencies, row),
    reasons: row.reasons,
    reporters: row.reporters.map(reporter => ({
      ...reporter,
      created_at: new Date(reporter.created_at).toISOString(),
    })),
    hidden_by: row.hidden_by,
    post_id: row.post_id,
    trust: row.vote_counts && {
      state: calculateTrustState(row.vote_counts),
      ...row.vote_counts,
    },
    // Excludes the vote counts, or each vote would cause a version_conflict.
    version: calculateVersion(dependencies, [
      [row.title, row.text, row.kind, row.starts_at, row.ends_at],
      [row.hidden_by, row.reasons, row.reporters.map(({ id }) => id)],
    ]),
    created_at: row.created_at.toISOString(),
  };
}

export async function getItem(
  dependencies: Dependencies,
  { target_type, target_id }: ContentTarget
): Promise<ModerationItem> {
  const row = await selectItems(dependencies)
    .where('contents.type', '=', target_type)
    .where('contents.id', '=', target_id)
    .executeTakeFirstOrThrow(() => createNotFoundError(target_type, target_id));
  return toItem(dependencies, row);
}
