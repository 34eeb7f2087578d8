// Reads a photo's file if its post is public or the URL's signature is valid.

import { createNotFoundError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { isPostVisibleTo, isUserFrozen } from '../visibility';
import type { PhotoVariant } from './photoStorage';
import { isSignatureValid, type UrlSignature } from './photoView';

export async function readPhoto(
  dependencies: Dependencies,
  photoId: string,
  variant: PhotoVariant,
  signature: UrlSignature
): Promise<Buffer> {
  const photo = await dependencies.database
    .selectFrom('photos')
    .select(eb => [
      'storage_key',
      eb
        .exists(
          eb
            .selectFrom('posts')
            .whereRef('posts.id', '=', 'photos.post_id')
            .where(isPostVisibleTo(null, dependencies.clock.getNow()))
        )
        .as('is_public'),
    ])
    .where('id', '=', photoId)
    .where('check_status', '=', 'passed')
    .where(eb => eb.not(isUserFrozen('photos.owner_id')))
    .executeTakeFirst();

  if (
    !photo ||
    !(photo.is_public || isSignatureValid(dependencies, photoId, signature))
  )
    throw createNotFoundError('photo', photoId);

  // A deletion in progress has removed the files but not yet the row.
  const bytes = await dependencies.photoStorage.readPhoto(
    photo.storage_key,
    variant
  );
  if (!bytes) throw createNotFoundError('photo', photoId);
  return bytes;
}
