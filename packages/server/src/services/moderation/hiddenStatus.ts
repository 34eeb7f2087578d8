// Selects who hid a piece of content and for which reasons.

import type { ContentType, HiddenStatus } from '@hereabouts/shared';
import { sql } from 'kysely';

/** The column is null unless the content is hidden. */
export function selectHiddenStatus(type: ContentType) {
  const table = sql.table(`${type}s`);
  return sql<HiddenStatus | null>`case when ${table}.hidden_by is not null then (
    select json_build_object(
      'hidden_by', ${table}.hidden_by,
      'reasons', coalesce(json_agg(distinct reason), '[]')
    )
    from reports
    where target_id = ${table}.id and target_type = ${sql.lit(type)}
      and status <> 'dismissed'
  ) end`.as('hidden_status');
}
