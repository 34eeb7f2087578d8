import { expect, it } from 'vitest';
import { createReleasedDatabase } from '../../__tests__/support/releasedDatabase';
import { migrateDatabase } from '../migrate';

it.each([
  ['unverified', null],
  ['hidden', 'moderator'],
])(
  'fills search_text of a released post that is %s',
  async (state, hiddenBy) => {
    const { url, runQuery, insertPost } = await createReleasedDatabase();
    await insertPost();
    await runQuery(
      `update posts set details = '{"merchant_name": "Café Luz"}', state = $1, hidden_by = $2`,
      [state, hiddenBy]
    );

    await migrateDatabase(url);

    expect(await runQuery('select search_text from posts')).toEqual([
      { search_text: ' FREE COFFEE CAFE LUZ' },
    ]);
  }
);
