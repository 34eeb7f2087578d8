import { describe, expect, it } from 'vitest';
import { createReleasedDatabase } from '../../__tests__/support/releasedDatabase';
import { migrateDatabase } from '../migrate';

const POST_ID = '00000000-0000-4000-8000-000000000001';

/** A reported post, closed at 9 s, with a confirmation at 2 s and disputes at 1, 3 and 4 s. */
async function createMigratedDatabase() {
  const database = await createReleasedDatabase();
  await database.runQuery(`
    insert into users (email, created_at)
    select number || '@example.org', to_timestamp(number) from generate_series(1, 4) number;
    insert into posts (id, author_id, category, title, lat, lng, display_lat, display_lng,
      h3_cell, is_sensitive, starts_at, ends_at, created_at, updated_at, close_reason,
      confirm_count, dispute_count, last_confirmed_at)
    select '${POST_ID}', id, 'deal', 'Free coffee', 0, 0, 0, 0, '', false, to_timestamp(0),
      to_timestamp(60), to_timestamp(0), to_timestamp(9), 'ended', 1, 3, to_timestamp(2)
    from users limit 1;
    insert into votes (post_id, user_id, kind, distance_m, created_at)
    select '${POST_ID}', id,
      (case email when '2@example.org' then 'confirm' else 'dispute' end)::vote_kind, 0, created_at
    from users;
    insert into reports (target_type, target_id, reason) values ('post', '${POST_ID}', 'spam');
  `);
  await migrateDatabase(database.url);
  return database;
}

describe('the updates migration', () => {
  it('backfills the dispute fields and closed_at of a post', async () => {
    const { runQuery } = await createMigratedDatabase();

    expect(await runQuery('select * from posts')).toMatchObject([
      {
        recent_dispute_count: 2,
        last_disputed_at: new Date(4_000),
        closed_at: new Date(9_000),
      },
    ]);
  });

  it('preserves the target of a report', async () => {
    const { runQuery } = await createMigratedDatabase();

    expect(await runQuery('select * from reports')).toMatchObject([
      { target_type: 'post', post_id: POST_ID },
    ]);
  });
});
