import { expect, it } from 'vitest';
import { createReleasedDatabase } from '../../__tests__/support/releasedDatabase';
import { migrateDatabase } from '../migrate';

it('queues publish_post_started at the future starts_at of a released post', async () => {
  const { url, runQuery } = await createReleasedDatabase();
  await runQuery(
    `with author as (
      insert into users (email, handle, created_at)
      values ('maple@example.org', 'maple', now()) returning id
    )
    insert into posts (id, author_id, category, title, lat, lng, display_lat,
      display_lng, h3_cell, is_sensitive, starts_at, ends_at, created_at, updated_at)
    select id, id, 'deal', 'Free coffee', 0, 0, 0, 0, '', false,
      '2100-01-01T09:00Z', '2100-01-01T12:00Z', now(), now()
    from author`
  );

  await migrateDatabase(url);

  expect(
    await runQuery('select task_identifier, run_at from graphile_worker.jobs')
  ).toEqual([
    {
      task_identifier: 'publish_post_started',
      run_at: new Date('2100-01-01T09:00Z'),
    },
  ]);
});
