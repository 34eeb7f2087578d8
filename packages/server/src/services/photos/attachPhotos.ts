// Attaches uploaded photos to a new post. A refusal rolls the post back.

import { CATEGORY_RULES } from '@hereabouts/shared';
import type { Database } from '../../db/database';
import { ApiError } from '../errors/ApiError';
import { addAutoFlag } from '../moderation/autoFlags';
import type { PostRow } from '../posts/postChanges';

export async function attachPhotos(
  transaction: Database,
  post: PostRow,
  photoIds: string[]
): Promise<void> {
  for (const [sortIndex, photoId] of photoIds.entries()) {
    const photo = await transaction
      .updateTable('photos')
      .set({ post_id: post.id, sort_index: sortIndex })
      .where('id', '=', photoId)
      .where('owner_id', '=', post.author_id)
      .where('check_status', '=', 'passed')
      .where('post_id', 'is', null)
      .returning(['is_face_checked', 'is_flagged'])
      .executeTakeFirst();

    if (!photo)
      throw new ApiError(
        'photo_not_passed',
        `Photo ${photoId} is not a passed, unattached photo of the author`
      );
    if (
      CATEGORY_RULES[post.category].isAlwaysSensitive &&
      !photo.is_face_checked
    ) {
      throw new ApiError(
        'photo_requires_face_blur',
        `Photo ${photoId} must be uploaded with category ${post.category}`
      );
    }
    if (photo.is_flagged)
      await addAutoFlag(
        transaction,
        { target_type: 'post', target_id: post.id },
        'explicit_photo'
      );
  }
}
