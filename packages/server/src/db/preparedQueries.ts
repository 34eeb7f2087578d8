// Runs the queries of the most frequent requests with little work per call.

import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import {
  createQueryId,
  PostgresQueryCompiler,
  sql,
  type AliasedExpression,
  type CompiledQuery,
} from 'kysely';
import type pg from 'pg';

/**
 * Returns `columns` as one raw select list, which Kysely does not parse and
 * compile again for each query. Call it once, at module level.
 */
export function compileSelectList(
  columns: readonly (string | AliasedExpression<unknown, string>)[]
) {
  const selectList = sql.join(
    columns.map(column =>
      typeof column === 'string' ? sql.ref(column) : column
    )
  );
  const compiled = new PostgresQueryCompiler().compileQuery(
    selectList.toOperationNode(),
    createQueryId()
  );
  assert(compiled.parameters.length === 0, 'columns must have no parameters');
  return sql.raw(compiled.sql);
}

/** Runs `query` as a named statement, which PostgreSQL plans once per connection. */
export async function executePrepared<Row>(
  pool: pg.Pool,
  query: CompiledQuery<Row>
): Promise<Row[]> {
  const { fields, rows } = await pool.query<unknown[]>({
    name: hash('sha1', query.sql),
    text: query.sql,
    values: [...query.parameters],
    // pg's object mode clones a template per row, which is slower than the loop below.
    rowMode: 'array',
  });
  return rows.map(values => {
    const row: Record<string, unknown> = {};
    fields.forEach((field, index) => (row[field.name] = values[index]));
    return row as Row;
  });
}
