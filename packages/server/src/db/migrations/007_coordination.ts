// The tables through which server processes share write limits and events.
// rate-limiter-flexible and @socket.io/postgres-adapter define their columns.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz default now(),
      payload bytea
    );
  `.execute(database);
}
