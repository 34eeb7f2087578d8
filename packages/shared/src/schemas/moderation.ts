// Reports and the moderation queue.

import { z } from 'zod';
import type { Author } from './accounts';
import { idSchema, pageQuerySchema } from './fields';
import type { Photo } from './photos';
import type { PostKind } from './postKinds';
import type { PostUpdate } from './updates';

const contentTargetSchema = z.object({
  target_type: z.enum(['post', 'question', 'answer', 'update']),
  target_id: idSchema,
});
export type ContentTarget = z.infer<typeof contentTargetSchema>;
export type ContentType = ContentTarget['target_type'];

export const REPORT_REASONS = [
  'false',
  'unsafe',
  'spam',
  'private_info',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export type AutoFlagReason = 'explicit_photo' | 'abusive_language';
export type FlagReason = ReportReason | AutoFlagReason;

export const reportRequestSchema = contentTargetSchema.extend({
  reason: z.enum(REPORT_REASONS),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const moderationQueueQuerySchema = pageQuerySchema.extend({
  status: z.enum(['open', 'hidden']).default('open'),
});
export type ModerationQueueQuery = z.infer<typeof moderationQueueQuerySchema>;

export const moderationActionRequestSchema = contentTargetSchema.extend({
  action: z.enum(['hide', 'restore', 'dismiss', 'suspend_author']),
});
export type ModerationActionRequest = z.infer<
  typeof moderationActionRequestSchema
>;
export type ModerationAction = ModerationActionRequest['action'];

export type HiddenBy = 'reports' | 'moderator';

export interface HiddenStatus {
  hidden_by: HiddenBy;
  reasons: FlagReason[];
}

export interface ModerationItem
  extends ContentTarget, Pick<PostUpdate, 'sighting' | 'claim'> {
  author: Author;
  is_author_suspended: boolean;
  /** The category and details of a post; null for other content. */
  kind: PostKind | null;
  /** The title or text of the post or question, also for its update or answer. */
  title: string;
  /** A post's body, or the text of an answer or update; empty for a question. */
  text: string;
  photos: Photo[];
  reasons: { reason: FlagReason; report_count: number }[];
  hidden_by: HiddenBy | null;
  created_at: string;
}

export interface ModerationQueueResponse {
  items: ModerationItem[];
  next_cursor: string | null;
}
