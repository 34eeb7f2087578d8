import { expect, it } from 'vitest';
import { createReleasedDatabase } from '../../__tests__/support/releasedDatabase';
import { migrateDatabase } from '../migrate';

it.each([
  ['unverified', null],
  ['hidden', 'moderator'],
])(
  'fills search_text of a released post that is %s',
  async (state, hiddenBy) => {
    const { url, runQuery } = await createReleasedDatabase();
    await runQuery(
      `with author as (
      insert into users (email, handle, created_at)
      values ('maple@example.org', 'maple', now()) returning id
    )
    insert into posts (id, author_id, category, title, details, state, hidden_by, lat, lng,
      display_lat, display_lng, h3_cell, is_sensitive, starts_at, ends_at, created_at, updated_at)
    select id, id, 'deal', 'Free coffee', '{"merchant_name": "Café Luz"}', $1, $2, 0, 0,
      0, 0, '', false, now(), now() + interval '1 hour', now(), now()
    from author`,
      [state, hiddenBy]
    );

    await migrateDatabase(url);

    expect(await runQuery('select search_text from posts')).toEqual([
      { search_text: ' FREE COFFEE CAFE LUZ' },
    ]);
  }
);
