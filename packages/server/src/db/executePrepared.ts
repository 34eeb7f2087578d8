// Runs a query as a named statement, which PostgreSQL plans once per connection.

import { hash } from 'node:crypto';
import type { Compilable } from 'kysely';
import type pg from 'pg';

export async function executePrepared<Row extends pg.QueryResultRow>(
  pool: pg.Pool,
  query: Compilable<Row>
): Promise<Row[]> {
  const { sql, parameters } = query.compile();
  const result = await pool.query<Row>({
    name: hash('sha1', sql),
    text: sql,
    values: [...parameters],
  });
  return result.rows;
}
