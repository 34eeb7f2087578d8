// A database with the schema of the first release, for tests of later migrations.

import { withDatabase } from '../../db/database';
import { createMigrator } from '../../db/migrate';
import { createTestDatabase } from './testDatabase';

export async function createReleasedDatabase() {
  const database = await createTestDatabase();
  await database.runQuery('create extension postgis');
  const { error } = await withDatabase(database.url, connection =>
    createMigrator(connection).migrateTo('007_coordination')
  );
  if (error) throw new Error('A released migration failed', { cause: error });
  return database;
}
