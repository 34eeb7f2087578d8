// The schema, submission and cleanup of a sighting draft. Its photo file is
// deleted only after the server has stored the sighting.

import {
  createTextSchema,
  DETAIL_TEXT_LENGTH,
  positionSchema,
  UPDATE_LENGTH,
  type PhotoRejectReason,
} from '@hereabouts/shared';
import { z } from 'zod';
import { uploadPhoto } from '../api/photos';
import { createUpdate } from '../api/updates';
import { loadAccountValues } from '../storage/storedValue';
import { photoService } from './draftStore';

export const SIGHTING_DRAFT_KEY_PREFIX = 'sighting-draft/';

export const sightingDraftSchema = z.object({
  position: positionSchema,
  seen_at: z.string(),
  text: createTextSchema({ ...UPDATE_LENGTH, min: 0 }),
  contact_text: createTextSchema(DETAIL_TEXT_LENGTH),
  photo: z.object({ id: z.string(), uri: z.string() }).nullable(),
});
export type SightingDraft = z.infer<typeof sightingDraftSchema>;

/** Resolves with `reject_reason`, and sends no sighting, if the photo is rejected. */
export async function sendSighting(
  postId: string,
  {
    id,
    position,
    seen_at,
    text,
    contact_text,
    photo,
  }: SightingDraft & { id: string }
): Promise<PhotoRejectReason | null> {
  if (photo) {
    const upload = await uploadPhoto(photoService, {
      ...photo,
      category: 'lost_pet',
    });
    if (upload.reject_reason) return upload.reject_reason;
  }
  await createUpdate(postId, {
    id,
    text: text || undefined,
    sighting: { ...position, seen_at, contact_text, photo_id: photo?.id },
  });
  if (photo) await photoService.deletePhoto(photo.uri);
  return null;
}

export async function deleteSightingDraftPhotos(userId: string): Promise<void> {
  const drafts = await loadAccountValues<SightingDraft>(
    userId,
    SIGHTING_DRAFT_KEY_PREFIX
  );
  for (const draft of drafts) {
    if (draft?.photo) await photoService.deletePhoto(draft.photo.uri);
  }
}
