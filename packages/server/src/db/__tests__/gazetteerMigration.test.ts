import { expect, it } from 'vitest';
import { createReleasedDatabase } from '../../__tests__/support/releasedDatabase';
import { migrateDatabase } from '../migrate';

it('deletes the places of a released database, so that loadGazetteer loads them again', async () => {
  const database = await createReleasedDatabase();
  await database.runQuery(
    `insert into places values (1, 'Hoboken', 'New Jersey', 'US', 'us nj', 53635, true, 40.74, -74.03)`
  );

  await migrateDatabase(database.url);

  expect(await database.countRows('places')).toBe(0);
});
