// Locks, deletes and erases stored updates.

import type { Author } from '@hereabouts/shared';
import type { Database } from '../../db/database';
import { assertIsAuthor } from '../auth/permissions';
import type { Dependencies } from '../dependencies';
import { deleteDetachedPhotos } from '../photos/deletePhotos';
import { recountPost, type PostRow } from '../posts/postChanges';
import { publishPostState } from '../posts/postEvents';
import { isPostArchived } from '../visibility';
import { publishUpdateRemoved } from './updateEvents';

/** Call this before locking or changing the update: every writer locks the post first. */
export function lockPostOfUpdate(
  transaction: Database,
  updateId: string
): Promise<PostRow | undefined> {
  return transaction
    .selectFrom('posts')
    .innerJoin('updates', 'updates.post_id', 'posts.id')
    .selectAll('posts')
    .where('updates.id', '=', updateId)
    .forNoKeyUpdate('posts')
    .executeTakeFirst();
}

/** Deleting an update that does not exist succeeds. */
export async function deleteUpdate(
  dependencies: Dependencies,
  writer: Author,
  updateId: string
): Promise<void> {
  const { clock, database } = dependencies;
  const update = await database
    .selectFrom('updates')
    .select(['id', 'post_id', 'author_id'])
    .where('id', '=', updateId)
    .executeTakeFirst();
  if (!update) return;
  assertIsAuthor(update, writer.id);

  const photos = await database
    .selectFrom('photos')
    .select(['id', 'storage_key'])
    .where('update_id', '=', updateId)
    .execute();
  const post = await database.transaction().execute(async transaction => {
    const lockedPost = await lockPostOfUpdate(transaction, updateId);
    await transaction
      .deleteFrom('updates')
      .where('id', '=', updateId)
      .execute();
    return lockedPost && recountPost(transaction, lockedPost, clock.getNow());
  });

  if (post) {
    publishUpdateRemoved(dependencies, { ...post, ...update });
    await publishPostState(dependencies, post.id);
  }
  await deleteDetachedPhotos(dependencies, photos);
}

/** Erases the private fields and photos of the sightings and claims of archived posts. */
export async function erasePrivateUpdates(
  dependencies: Dependencies
): Promise<void> {
  const { clock, database } = dependencies;
  const photos = await database
    .with('erased_updates', query =>
      query
        .updateTable('updates')
        .from('posts')
        .set({
          text: null,
          contact_text: null,
          seen_lat: null,
          seen_lng: null,
          seen_at: null,
        })
        .whereRef('posts.id', '=', 'updates.post_id')
        .where('updates.type', '<>', 'text')
        .where('updates.text', 'is not', null)
        .where(isPostArchived(clock.getNow()))
        .returning('updates.id')
    )
    .updateTable('photos')
    .from('erased_updates')
    .set({ update_id: null })
    .whereRef('photos.update_id', '=', 'erased_updates.id')
    .returning(['photos.id', 'photos.storage_key'])
    .execute();
  await deleteDetachedPhotos(dependencies, photos);
}
