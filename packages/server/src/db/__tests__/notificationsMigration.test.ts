import { describe, expect, it } from 'vitest';
import { createReleasedDatabase } from '../../__tests__/support/releasedDatabase';
import { listNotifications } from '../../services/notifications/notifications';
import { withDatabase } from '../database';
import { migrateDatabase } from '../migrate';

const ID = '00000000-0000-4000-8000-000000000001';

/** Inserts a user, a post, a question and an answer, each with ID as its id. */
async function createDatabaseWithContent() {
  const database = await createReleasedDatabase();
  await database.runQuery(`
    insert into users (id, email, handle, created_at)
    values ('${ID}', 'maple@example.org', 'maple', now());
    insert into posts (id, author_id, category, title, lat, lng, display_lat, display_lng,
      h3_cell, is_sensitive, starts_at, ends_at, created_at, updated_at)
    values ('${ID}', '${ID}', 'deal', 'Free coffee', 0, 0, 0, 0,
      '', false, now(), now() + interval '1 hour', now(), now());
    insert into questions (id, author_id, text, lat, lng, closes_at, created_at)
    values ('${ID}', '${ID}', 'Is it open?', 0, 0, now(), now());
    insert into answers (id, question_id, author_id, text, distance_m, created_at)
    values ('${ID}', '${ID}', '${ID}', 'Until two', 0, now());
  `);
  return database;
}

describe('the notifications migration', () => {
  it.each([
    ['follow', 'New post from @maple', 'Free coffee', 'post'],
    ['follow', 'New post in a place you follow', 'Free coffee', 'post'],
    ['follow', 'New post in a topic you follow', 'Free coffee', 'post'],
    [
      'safety_alert',
      'Safety alert in a place you follow',
      'Free coffee',
      'post',
    ],
    ['pulse_answer', '@maple answered your question', 'Until two', 'question'],
  ])(
    'preserves the %s notification "%s"',
    async (kind, title, body, target_type) => {
      const { url, runQuery } = await createDatabaseWithContent();
      const contentColumn = target_type === 'post' ? 'post_id' : 'answer_id';
      const created_at = '2026-06-15T17:00:00.000Z';
      await runQuery(
        `insert into notifications
        (id, user_id, target_id, ${contentColumn}, kind, title, body, target_type, is_read, created_at)
      values ($1, $1, $1, $1, $2, $3, $4, $5, true, $6)`,
        [ID, kind, title, body, target_type, created_at]
      );

      await migrateDatabase(url);

      const { notifications } = await withDatabase(url, database =>
        listNotifications(
          { database, clock: { getNow: () => new Date() } },
          ID,
          {}
        )
      );
      expect(notifications).toMatchObject([
        {
          id: ID,
          kind,
          title,
          body,
          target_type,
          target_id: ID,
          is_read: true,
          created_at,
        },
      ]);
    }
  );

  it('keeps the 10 newest of 12 device tokens', async () => {
    const { url, runQuery } = await createDatabaseWithContent();
    await runQuery(`
      insert into device_tokens
      select gen_random_uuid(), '${ID}', 'ios', to_timestamp(generate_series(1, 12))
    `);

    await migrateDatabase(url);

    expect(
      await runQuery('select count(*)::int, min(updated_at) from device_tokens')
    ).toEqual([{ count: 10, min: new Date(3_000) }]);
  });
});
