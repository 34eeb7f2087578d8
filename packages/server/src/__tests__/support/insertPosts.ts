// Inserts posts in one statement, for tests that need more than the API would
// create quickly.

import { randomUUID } from 'node:crypto';
import { createPostSearchText, HOUR_MS } from '@hereabouts/shared';
import { derivePostLocation } from '../../services/posts/postLocation';
import { CITY_CENTER, createUser } from './factories';
import { dependencies, getTimestamp } from './testServer';

/** Each entry holds an optional `position` and the columns that differ from the defaults. */
export async function insertPosts(entries) {
  const author = await createUser();
  const rows = entries.map(
    ({
      position = CITY_CENTER,
      category = 'food_truck',
      title = 'Tacos on Damen',
      ...columns
    }) => ({
      id: randomUUID(),
      author_id: author.id,
      category,
      title,
      search_text: createPostSearchText({ title, ...columns }),
      ...derivePostLocation({ ...position, category, is_sensitive: false }),
      starts_at: getTimestamp(),
      ends_at: getTimestamp(HOUR_MS),
      created_at: getTimestamp(),
      updated_at: getTimestamp(),
      ...columns,
    })
  );
  await dependencies.database.insertInto('posts').values(rows).execute();
}
