// An update in its two forms: complete, and redacted for the public.

import { REDACTED_UPDATE_TEXTS, type PostUpdate } from '@hereabouts/shared';
import type { InferResult } from 'kysely';
import type { Database } from '../../db/database';
import { selectAuthor } from '../accounts/users';
import type { Dependencies } from '../dependencies';
import { SIGHTING_PHOTO, toSignedPhoto } from '../photos/photoView';

/** The columns that toPrivateFields reads. */
export const PRIVATE_UPDATE_COLUMNS = [
  'updates.contact_text',
  'updates.seen_lat',
  'updates.seen_lng',
  'updates.seen_at',
  SIGHTING_PHOTO,
] as const;

/** Applies no visibility rule. */
export function selectUpdates(database: Database) {
  return database
    .selectFrom('updates')
    .select([
      'updates.id',
      'updates.post_id',
      'updates.type',
      'updates.text',
      'updates.created_at',
      selectAuthor('updates.author_id'),
      ...PRIVATE_UPDATE_COLUMNS,
    ]);
}

type UpdateViewRow = InferResult<ReturnType<typeof selectUpdates>>[number];

export function toPrivateFields(
  dependencies: Dependencies,
  {
    contact_text,
    seen_lat,
    seen_lng,
    seen_at,
    sighting_photo,
  }: Pick<
    UpdateViewRow,
    'contact_text' | 'seen_lat' | 'seen_lng' | 'seen_at' | 'sighting_photo'
  >
): Pick<PostUpdate, 'sighting' | 'claim'> {
  if (seen_lat === null || seen_lng === null || seen_at === null)
    return contact_text === null ? {} : { claim: { contact_text } };

  return {
    sighting: {
      lat: seen_lat,
      lng: seen_lng,
      seen_at: seen_at.toISOString(),
      contact_text,
      photo: sighting_photo && toSignedPhoto(dependencies, sighting_photo),
    },
  };
}

export function toPublicUpdate(row: UpdateViewRow): PostUpdate {
  return {
    id: row.id,
    post_id: row.post_id,
    type: row.type,
    author: row.type === 'text' ? row.author : null,
    text:
      row.type === 'text' ? (row.text ?? '') : REDACTED_UPDATE_TEXTS[row.type],
    created_at: row.created_at.toISOString(),
  };
}

/** For the update's writer and the post's author. An erased update stays redacted. */
export function toCompleteUpdate(
  dependencies: Dependencies,
  row: UpdateViewRow
): PostUpdate {
  if (row.text === null) return toPublicUpdate(row);

  return {
    ...toPublicUpdate(row),
    author: row.author,
    text: row.text,
    ...toPrivateFields(dependencies, row),
  };
}
