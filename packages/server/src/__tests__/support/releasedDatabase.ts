// A database with the schema of the first release, for tests of later migrations.

import { withDatabase } from '../../db/database';
import { createMigrator } from '../../db/migrate';
import { createTestDatabase } from './testDatabase';

const INSERT_POST = `
  with author as (
    insert into users (email, handle, created_at)
    values ('maple@example.org', 'maple', now()) returning id
  )
  insert into posts (id, author_id, category, title, lat, lng, display_lat,
    display_lng, h3_cell, is_sensitive, starts_at, ends_at, created_at, updated_at)
  select id, id, 'deal', 'Free coffee', 0, 0, 0, 0, '', false,
    '2100-01-01T09:00Z', '2100-01-01T12:00Z', now(), now()
  from author
`;

export async function createReleasedDatabase() {
  const database = await createTestDatabase();
  await database.runQuery('create extension postgis');
  const { error } = await withDatabase(database.url, connection =>
    createMigrator(connection).migrateTo('007_coordination')
  );
  if (error) throw new Error('A released migration failed', { cause: error });
  return { ...database, insertPost: () => database.runQuery(INSERT_POST) };
}
