import { expect, it } from 'vitest';
import { createReleasedDatabase } from '../../__tests__/support/releasedDatabase';
import { migrateDatabase } from '../migrate';

const FIRST_PHOTO_ID = 'bbbbbbbb-0000-4000-8000-000000000000';
const SECOND_PHOTO_ID = 'aaaaaaaa-0000-4000-8000-000000000000';

it("lists a released post's photos in sort_index order", async () => {
  const { url, runQuery, insertPost } = await createReleasedDatabase();
  await insertPost();
  await runQuery(
    `insert into photos (id, sort_index, width, height, owner_id, post_id, check_status, created_at)
    select photo.*, author_id, posts.id, 'passed', now()
    from posts, (values
      ('${SECOND_PHOTO_ID}'::uuid, 1, 300, 400),
      ('${FIRST_PHOTO_ID}', 0, 800, 600)
    ) as photo`
  );

  await migrateDatabase(url);

  expect(await runQuery('select photos from posts')).toEqual([
    {
      photos: [
        { id: FIRST_PHOTO_ID, width: 800, height: 600 },
        { id: SECOND_PHOTO_ID, width: 300, height: 400 },
      ],
    },
  ]);
});
