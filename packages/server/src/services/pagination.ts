// Keyset pagination. A cursor is the sort key of a page's last row.

import { idSchema, PAGE_SIZE, timestampSchema } from '@hereabouts/shared';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { createValidationError } from './errors/ApiError';

interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/** The extra row indicates whether a next page exists. */
export const PAGE_FETCH_LIMIT = PAGE_SIZE + 1;

const creationKeySchema = z.tuple([timestampSchema, idSchema]);

export function decodeCursor<SortKey>(
  cursor: string,
  sortKeySchema: z.ZodType<SortKey>
): SortKey {
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString())
    );
  } catch {
    throw createValidationError({
      cursor: 'Expected the next_cursor of an earlier response',
    });
  }
}

export function createPage<Row>(
  fetchedRows: Row[],
  getSortKey: (row: Row) => unknown[]
): Page<Row> {
  const rows = fetchedRows.slice(0, PAGE_SIZE);
  const lastRow = rows.at(-1);
  if (!lastRow || fetchedRows.length <= PAGE_SIZE)
    return { rows, nextCursor: null };

  const sortKey = JSON.stringify(getSortKey(lastRow));
  return { rows, nextCursor: Buffer.from(sortKey).toString('base64url') };
}

/** Fetches one page of `query`, ordered by the `created_at` of `table`. */
export async function fetchNewestFirst<
  Tables,
  Table extends keyof Tables & string,
  Row extends { id: string; created_at: Date | string },
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  table: NoInfer<Table>,
  cursor: string | undefined
): Promise<Page<Row>> {
  const createdAt = sql.ref(`${table}.created_at`);
  const id = sql.ref(`${table}.id`);
  let pageQuery = query
    .orderBy(createdAt, 'desc')
    .orderBy(id, 'desc')
    .limit(PAGE_FETCH_LIMIT);
  if (cursor) {
    const [lastCreatedAt, lastId] = decodeCursor(cursor, creationKeySchema);
    pageQuery = pageQuery.where(
      sql<boolean>`(${createdAt}, ${id}) < (${new Date(lastCreatedAt)}, ${lastId})`
    );
  }
  return createPage<Row>(await pageQuery.execute(), row => [
    row.created_at,
    row.id,
  ]);
}
