// Demo rows have stable ids with DEMO_ID_PREFIX. refreshDemoData updates them in
// place, which preserves the rows that reference them.

import { createHash } from 'node:crypto';
import { sql } from 'kysely';

const DEMO_ID_PREFIX = 'de300000-0000-4000-8000-';

/** `key` is a user's handle, or another text that is unique among demo rows. */
export function createDemoId(key: string): string {
  const hash = createHash('sha256').update(key).digest('hex');
  return DEMO_ID_PREFIX + hash.slice(0, 12);
}

export function isDemoId(column: string) {
  return sql<boolean>`starts_with(${sql.ref(column)}::text, ${DEMO_ID_PREFIX})`;
}
