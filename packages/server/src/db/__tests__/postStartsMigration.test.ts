import { expect, it } from 'vitest';
import { createReleasedDatabase } from '../../__tests__/support/releasedDatabase';
import { migrateDatabase } from '../migrate';

it('queues publish_post_started at the future starts_at of a released post', async () => {
  const { url, runQuery, insertPost } = await createReleasedDatabase();
  await insertPost();
  await runQuery("update posts set starts_at = '2100-01-01T10:00Z'");

  await migrateDatabase(url);

  expect(
    await runQuery('select task_identifier, run_at from graphile_worker.jobs')
  ).toEqual([
    {
      task_identifier: 'publish_post_started',
      run_at: new Date('2100-01-01T10:00Z'),
    },
  ]);
});
