// Drops the table of large socket events, which RelayAdapter sends in chunks.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`drop table socket_io_attachments`.execute(database);
}
