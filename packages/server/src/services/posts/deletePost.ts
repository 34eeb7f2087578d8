// Deletes a post with its updates and photos. An unknown id succeeds.

import type { Author } from '@hereabouts/shared';
import { assertIsAuthor } from '../auth/permissions';
import type { Dependencies } from '../dependencies';
import { deleteDetachedPhotos } from '../photos/deletePhotos';
import { publishPostRemoved } from './postEvents';

export async function deletePost(
  dependencies: Dependencies,
  author: Author,
  postId: string
): Promise<void> {
  const { database } = dependencies;
  const post = await database
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', postId)
    .executeTakeFirst();
  if (!post) return;
  assertIsAuthor(post, author.id);

  const photos = await database
    .selectFrom('photos')
    .select(['id', 'storage_key'])
    .where('post_id', '=', postId)
    .unionAll(
      database
        .selectFrom('photos')
        .innerJoin('updates', 'updates.id', 'photos.update_id')
        .select(['photos.id', 'photos.storage_key'])
        .where('updates.post_id', '=', postId)
    )
    .execute();
  const deletedPost = await database
    .deleteFrom('posts')
    .where('id', '=', postId)
    .returningAll()
    .executeTakeFirst();
  if (!deletedPost) return;
  await publishPostRemoved(dependencies, {
    ...deletedPost,
    revision: deletedPost.revision + 1,
  });
  await deleteDetachedPhotos(dependencies, photos);
}
