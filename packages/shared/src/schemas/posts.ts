// Posts and votes.

import { z } from 'zod';
import {
  BODY_LENGTH,
  MAX_PHOTOS_PER_POST,
  MAX_POST_DURATION_MS,
  MINUTE_MS,
  TITLE_LENGTH,
} from '../limits';
import type { PostState, VoteCounts } from '../rules/trust';
import type { Author } from './accounts';
import { createTextSchema, idSchema, timestampSchema } from './fields';
import type { HiddenStatus } from './moderation';
import type { Photo } from './photos';
import { positionQuerySchema, positionSchema, type Position } from './position';
import {
  categorySchema,
  closeReasonSchema,
  postKindSchema,
  type CloseReason,
  type PostKind,
} from './postKinds';

export const titleSchema = createTextSchema(TITLE_LENGTH);
export const bodySchema = createTextSchema(BODY_LENGTH);

export const postParamsSchema = z.object({ postId: idSchema });

export const createPostRequestSchema = positionSchema
  .extend({
    id: idSchema,
    title: titleSchema,
    body: bodySchema.default(''),
    is_sensitive: z.boolean().default(false),
    starts_at: timestampSchema.optional(),
    ends_at: timestampSchema.optional(),
    /** Applies without `ends_at`, and does not depend on the client's clock. */
    duration_minutes: z
      .int()
      .min(1)
      .max(MAX_POST_DURATION_MS / MINUTE_MS)
      .optional(),
    photo_ids: z
      .array(idSchema)
      .overwrite(ids => [...new Set(ids)])
      .max(MAX_PHOTOS_PER_POST, `Add at most ${MAX_PHOTOS_PER_POST} photos`)
      .default([]),
  })
  .and(postKindSchema);
export type CreatePostRequest = z.infer<typeof createPostRequestSchema>;

export const updatePostRequestSchema = z
  .object({
    title: titleSchema,
    body: bodySchema,
    // Parsed with postKindSchema once the post's category is known.
    details: z.record(z.string(), z.unknown()),
    starts_at: timestampSchema,
    ends_at: timestampSchema,
  })
  .partial();
export type UpdatePostRequest = z.infer<typeof updatePostRequestSchema>;

export const closePostRequestSchema = z.object({
  close_reason: closeReasonSchema,
});

const voteKindSchema = z.enum(['confirm', 'dispute']);
export type VoteKind = z.infer<typeof voteKindSchema>;

export const voteRequestSchema = positionSchema.extend({
  kind: voteKindSchema,
});
export type VoteRequest = z.infer<typeof voteRequestSchema>;

export const postPreviewQuerySchema = positionQuerySchema.extend({
  category: categorySchema,
  is_sensitive: z.stringbool().default(false),
  starts_at: timestampSchema.optional(),
  ends_at: timestampSchema.optional(),
  /** The draft's value for the `subjectKey` of its category. */
  subject: z.string().optional(),
});
export type PostPreviewQuery = z.infer<typeof postPreviewQuerySchema>;

/** The fields of a post that a vote or an update changes for every viewer. */
export interface PostTrust extends VoteCounts {
  state: PostState;
  trust_score: number;
  last_confirmed_at: string | null;
  last_disputed_at: string | null;
  /** Disputes cast since a voter last confirmed the post for the first time. */
  recent_dispute_count: number;
  update_count: number;
  last_update_at: string | null;
  /** Increases with every change, so that a client can drop a stale update. */
  revision: number;
}

interface PostFields extends PostTrust {
  id: string;
  author: Author;
  title: string;
  body: string;
  display_lat: number;
  display_lng: number;
  is_sensitive: boolean;
  /** The resolution-8 H3 cell of the display position. */
  h3_cell: string;
  /** Null without a viewer position. */
  distance_m: number | null;
  starts_at: string;
  ends_at: string;
  close_reason: CloseReason | null;
  viewer_vote: VoteKind | null;
  /** When `viewer_vote` was last cast or renewed. */
  viewer_voted_at: string | null;
  photos: Photo[];
  /** The room that receives this post's `post:*` events. */
  room_id: string;
  created_at: string;
  /** The exact position. Sent to the author only. */
  lat?: number;
  lng?: number;
  /** Sent to the author of a hidden post only. */
  hidden_status?: HiddenStatus;
}

export type Post = PostFields & PostKind;

/** GET /post-preview */
export interface PostPreviewResponse {
  /** The display position of a post at the requested position. */
  display_position: Position;
  /** Live posts that it might duplicate. */
  similar_posts: Post[];
}

/** GET /me/posts */
export interface OwnPostsResponse {
  posts: Post[];
  next_cursor: string | null;
}
