// The moderation queue: content that awaits review, or hidden content.

import type {
  ModerationItem,
  ModerationQueueQuery,
  ModerationQueueResponse,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { selectAuthor } from '../accounts/users';
import type { Dependencies } from '../dependencies';
import { fetchNewestFirst } from '../pagination';
import { selectPhotos, toSignedPhoto } from '../photos/photoView';
import { PRIVATE_UPDATE_COLUMNS, toPrivateFields } from '../updates/updateView';
import { isUserVisibleTo } from '../visibility';

function selectItems(database: Database, now: Date) {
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
        sql`coalesce(answers.question_id, contents.id)`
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
      selectAuthor('contents.author_id'),
      selectPhotos('posts.id'),
      sql<string>`coalesce(posts.title, updated_posts.title, questions.text)`.as(
        'title'
      ),
      sql<string>`coalesce(posts.body, answers.text, updates.text, '')`.as(
        'text'
      ),
      sql<ModerationItem['kind']>`case when posts.id is not null then
        json_build_object('category', posts.category, 'details', posts.details)
      end`.as('kind'),
      sql<boolean>`(
        select coalesce(suspended_until > ${now}, false)
        from users where users.id = contents.author_id
      )`.as('is_author_suspended'),
      sql<ModerationItem['reasons']>`(
        select coalesce(json_agg(counts order by report_count desc, reason), '[]')
        from (
          select reason, count(*) as report_count from reports
          where target_id = contents.id and target_type = contents.type
            and status <> 'dismissed'
          group by reason
        ) as counts
      )`.as('reasons'),
    ])
    .where(isUserVisibleTo(null, 'contents.author_id'));
}

// Content hidden by reports still awaits review after its reporters' accounts,
// and so their reports, are purged.
const TARGETS_AWAITING_REVIEW = sql`
  select target_id, target_type from reports where status = 'open'
  union all
  select id, type from contents where hidden_by = 'reports'
`;

// The first condition is redundant, but without it PostgreSQL reads all content.
const IS_AWAITING_REVIEW = sql<boolean>`(
  contents.id = any(array(select target_id from (${TARGETS_AWAITING_REVIEW}) as targets))
  and (contents.id, contents.type) in (${TARGETS_AWAITING_REVIEW})
)`;

export async function listModerationQueue(
  dependencies: Dependencies,
  { status, cursor }: ModerationQueueQuery
): Promise<ModerationQueueResponse> {
  const items = selectItems(dependencies.database, dependencies.clock.getNow());
  const page = await fetchNewestFirst(
    status === 'open'
      ? items.where(IS_AWAITING_REVIEW)
      : items.where('contents.hidden_by', 'is not', null),
    'contents',
    cursor
  );

  return {
    items: page.rows.map(row => ({
      target_type: row.type,
      target_id: row.id,
      author: row.author,
      is_author_suspended: row.is_author_suspended,
      kind: row.kind,
      title: row.title,
      text: row.text,
      photos: row.photos.map(photo => toSignedPhoto(dependencies, photo)),
      ...toPrivateFields(dependencies, row),
      reasons: row.reasons,
      hidden_by: row.hidden_by,
      created_at: row.created_at.toISOString(),
    })),
    next_cursor: page.nextCursor,
  };
}
