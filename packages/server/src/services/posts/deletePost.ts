// Deletes a post and its photos. Deleting a post that is gone succeeds.

import type { Author } from '@hereabouts/shared';
import { assertIsAuthor } from '../auth/permissions';
import type { Dependencies } from '../dependencies';
import { deletePhotos } from '../photos/deletePhotos';
import { publishPostRemoved } from './postEvents';

export async function deletePost(
  dependencies: Dependencies,
  author: Author,
  postId: string
): Promise<void> {
  const { database, logger } = dependencies;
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
    .execute();
  await database.deleteFrom('posts').where('id', '=', postId).execute();
  await publishPostRemoved(dependencies, post);

  try {
    await deletePhotos(dependencies, photos);
  } catch (error) {
    // The photos are now unattached, so deleteUnattachedPhotos retries them.
    logger.error(
      { err: error, postId },
      'Deleting the photos of a post failed'
    );
  }
}
