// Attaches uploaded photos to a new post or sighting, in its transaction.

import { CATEGORY_RULES, type Category } from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { PhotoSummary, Row } from '../../db/tables';
import { ApiError } from '../errors/ApiError';
import { addAutoFlag } from '../moderation/autoFlags';

export const IS_UNATTACHED = sql<boolean>`(photos.post_id is null and photos.update_id is null)`;

interface PhotoParent {
  type: 'post' | 'update';
  id: string;
  author_id: string;
  category: Category;
}

async function attachPhoto(
  transaction: Database,
  parent: PhotoParent,
  photoId: string
): Promise<PhotoSummary> {
  const photo = await transaction
    .updateTable('photos')
    .set(`${parent.type}_id`, parent.id)
    .where('id', '=', photoId)
    .where('owner_id', '=', parent.author_id)
    .where('check_status', '=', 'passed')
    .where(IS_UNATTACHED)
    .returning(['id', 'width', 'height', 'is_face_checked', 'is_flagged'])
    .executeTakeFirst();

  if (!photo)
    throw new ApiError(
      'photo_not_passed',
      `Photo ${photoId} is not a passed, unattached photo of the author`
    );
  if (
    CATEGORY_RULES[parent.category].isAlwaysSensitive &&
    !photo.is_face_checked
  ) {
    throw new ApiError(
      'photo_requires_face_blur',
      `Photo ${photoId} must be uploaded with category ${parent.category}`
    );
  }
  if (photo.is_flagged)
    await addAutoFlag(
      transaction,
      { target_type: parent.type, target_id: parent.id },
      'explicit_photo'
    );
  return { id: photo.id, width: photo.width, height: photo.height };
}

export async function attachPhotos(
  transaction: Database,
  post: Row<'posts'>,
  photoIds: string[]
): Promise<void> {
  if (photoIds.length === 0) return;

  const photos = [];
  for (const photoId of photoIds)
    photos.push(
      await attachPhoto(transaction, { ...post, type: 'post' }, photoId)
    );
  await transaction
    .updateTable('posts')
    .set({ photos: JSON.stringify(photos) })
    .where('id', '=', post.id)
    .execute();
}

export async function attachSightingPhoto(
  transaction: Database,
  sighting: Row<'updates'>,
  photoId: string
): Promise<void> {
  await attachPhoto(
    transaction,
    { ...sighting, type: 'update', category: 'lost_pet' },
    photoId
  );
}
