// The moderation queue: content that awaits review, or hidden content.

import {
  idSchema,
  MIN_VERIFIED_SCORE,
  timestampSchema,
  type Author,
  type ModerationQueueQuery,
  type ModerationQueueResponse,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor, PAGE_FETCH_LIMIT } from '../pagination';
import { isUserActive } from '../visibility';
import { selectItems, toItem } from './moderationItems';
import { IS_COUNTED_REPORT } from './reports';

// The second branch lists content that version 1.0 left hidden without reports.
const TARGETS_AWAITING_REVIEW = sql`
  select target_id, target_type from reports
  where status = 'open' and target_id is not null and ${IS_COUNTED_REPORT}
  union all
  select id, type from contents where hidden_by = 'reports'
`;

// The first condition is redundant, but without it PostgreSQL reads all content.
const IS_AWAITING_REVIEW = sql<boolean>`(
  contents.id = any(array(select target_id from (${TARGETS_AWAITING_REVIEW}) as targets))
  and (contents.id, contents.type) in (${TARGETS_AWAITING_REVIEW})
)`;

/** True for a hidden safety alert that its votes verify. */
const IS_URGENT = sql<boolean>`(
  posts.hidden_by is not null and posts.category = 'safety'
  and posts.trust_score >= ${MIN_VERIFIED_SCORE}
)`;

/** A row's created_at, id and is_urgent: the content of a queue cursor. */
const sortKeySchema = z.tuple([
  timestampSchema,
  idSchema,
  z.boolean().optional(),
]);

/** Urgent items first, then the newest. Omits the moderator's own content. */
export async function listModerationQueue(
  dependencies: Dependencies,
  moderator: Author,
  { status, cursor }: ModerationQueueQuery
): Promise<ModerationQueueResponse> {
  let query = selectItems(dependencies)
    .select(IS_URGENT.as('is_urgent'))
    .where(eb =>
      status === 'open'
        ? IS_AWAITING_REVIEW
        : eb('contents.hidden_by', 'is not', null)
    )
    .where('contents.author_id', '!=', moderator.id)
    .where(isUserActive('contents.author_id'))
    .orderBy(sql`is_urgent desc, contents.created_at desc, contents.id desc`)
    .limit(PAGE_FETCH_LIMIT);
  if (cursor) {
    const [createdAt, id, isUrgent = false] = decodeCursor(
      cursor,
      sortKeySchema
    );
    query = query.where(
      sql<boolean>`(${IS_URGENT}, contents.created_at, contents.id) < (${isUrgent}, ${new Date(createdAt)}, ${id})`
    );
  }

  const page = createPage(await query.execute(), row => [
    row.created_at,
    row.id,
    row.is_urgent,
  ]);
  return {
    items: page.rows.map(row => toItem(dependencies, row)),
    next_cursor: page.nextCursor,
  };
}
