import { expect, it } from 'vitest';
import { createReleasedDatabase } from '../../__tests__/support/releasedDatabase';
import { migrateDatabase } from '../migrate';

const AUTHOR_ID = '00000000-0000-4000-8000-000000000001';
const QUESTION_ID = '00000000-0000-4000-8000-000000000002';

it('keeps the target of a released report and adds its author_id', async () => {
  const database = await createReleasedDatabase();
  await database.runQuery(`
    insert into users (id, email, created_at) values ('${AUTHOR_ID}', 'a@example.org', now());
    insert into questions (id, author_id, text, lat, lng, closes_at, created_at)
      values ('${QUESTION_ID}', '${AUTHOR_ID}', 'Is it open?', 0, 0, now(), now());
    insert into reports (target_type, target_id, reason)
      values ('question', '${QUESTION_ID}', 'abusive_language');
  `);

  await migrateDatabase(database.url);

  expect(await database.runQuery('table reports')).toMatchObject([
    { target_id: QUESTION_ID, author_id: AUTHOR_ID, status: 'open' },
  ]);
});
