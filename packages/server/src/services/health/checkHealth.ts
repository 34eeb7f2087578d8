// The health check: the server is healthy while the database answers queries.
// It ignores the event relay, because a failing check puts the app offline.

import { sql } from 'kysely';
import type { Dependencies } from '../dependencies';

export async function checkHealth({ database }: Dependencies): Promise<void> {
  await sql`select 1`.execute(database);
}
