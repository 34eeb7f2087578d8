// Updates on a post: public texts, and the private sightings and claims of pets.

import { z } from 'zod';
import { DETAIL_TEXT_LENGTH, UPDATE_LENGTH } from '../limits';
import type { Author } from './accounts';
import { createTextSchema, idSchema, timestampSchema } from './fields';
import type { Photo } from './photos';
import { positionSchema, type Position } from './position';

export const updateParamsSchema = z.object({ updateId: idSchema });

const sightingRequestSchema = positionSchema.extend({
  seen_at: timestampSchema,
  contact_text: createTextSchema(DETAIL_TEXT_LENGTH).optional(),
  photo_id: idSchema.optional(),
});

export const claimSchema = z.object({
  contact_text: createTextSchema({ ...DETAIL_TEXT_LENGTH, min: 1 }),
});
export type Claim = z.infer<typeof claimSchema>;

/** `lat` and `lng` are the device position, for a text on another user's post. */
export const createUpdateRequestSchema = positionSchema
  .partial()
  .extend({
    id: idSchema,
    text: createTextSchema(UPDATE_LENGTH).optional(),
    sighting: sightingRequestSchema.optional(),
    claim: claimSchema.optional(),
  })
  .refine(({ text, sighting, claim }) => text ?? sighting ?? claim, {
    path: ['text'],
    error: 'This can’t be empty',
  })
  .refine(({ sighting, claim }) => !(sighting && claim), {
    path: ['claim'],
    error: 'Expected either sighting or claim',
  });
export type CreateUpdateRequest = z.infer<typeof createUpdateRequestSchema>;

export type PrivateUpdateType = 'sighting' | 'claim';
export type UpdateType = 'text' | PrivateUpdateType;

/** The `text` of a redacted update, and of one that was sent without `text`. */
export const REDACTED_UPDATE_TEXTS: Record<PrivateUpdateType, string> = {
  sighting: 'Sighting reported',
  claim: 'Claim reported',
};

/** `lat` and `lng` are where the pet was seen. */
export interface Sighting extends Position {
  seen_at: string;
  contact_text: string | null;
  photo: Photo | null;
}

/**
 * A sighting or claim is redacted for everyone but its writer and the post's
 * author: `author` is null, and `sighting` and `claim` are absent.
 */
export interface PostUpdate {
  id: string;
  post_id: string;
  type: UpdateType;
  author: Author | null;
  text: string;
  created_at: string;
  sighting?: Sighting;
  claim?: Claim;
}

/** GET /posts/:id/updates */
export interface UpdatesResponse {
  /** Newest first. */
  updates: PostUpdate[];
  next_cursor: string | null;
}
