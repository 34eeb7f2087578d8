// A post is archived POST_ARCHIVE_DELAY_DAYS after it expired or was closed.

import { DAY_MS, POST_ARCHIVE_DELAY_DAYS } from '@hereabouts/shared';
import { sql } from 'kysely';

export function isPostArchived(now: Date) {
  const cutoff = new Date(now.getTime() - POST_ARCHIVE_DELAY_DAYS * DAY_MS);
  return sql<boolean>`(least(posts.ends_at, posts.closed_at) <= ${cutoff})`;
}
