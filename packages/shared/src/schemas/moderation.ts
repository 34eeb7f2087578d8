// Reports, the moderation queue and the review of an account.

import { z } from 'zod';
import { DAY_MS } from '../limits';
import type { TrustState, VoteCounts } from '../rules/trust';
import type { Author, Role } from './accounts';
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

/** The number of targets that an account may report in its first 24 hours. */
export const MAX_FIRST_DAY_REPORT_TARGETS = 5;
/** An account younger than this is new. */
export const NEW_ACCOUNT_AGE_MS = 7 * DAY_MS;

export const REPORT_REASONS = [
  'false',
  'unsafe',
  'spam',
  'private_info',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export type AutoFlagReason =
  | 'explicit_photo'
  | 'abusive_language'
  | 'duplicate_posts'
  | 'coordinated_votes';
export type FlagReason = ReportReason | AutoFlagReason;

export const reportRequestSchema = contentTargetSchema.extend({
  reason: z.enum(REPORT_REASONS),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const moderationQueueQuerySchema = pageQuerySchema.extend({
  status: z.enum(['open', 'hidden']).default('open'),
});
export type ModerationQueueQuery = z.infer<typeof moderationQueueQuerySchema>;

/** The `version` of the item or account that the moderator saw. */
const expectedVersionSchema = z.int().optional();

const contentActionRequestSchema = contentTargetSchema.extend({
  action: z.enum(['hide', 'restore', 'dismiss', 'suspend_author']),
  expected_version: expectedVersionSchema,
});
export type ContentActionRequest = z.infer<typeof contentActionRequestSchema>;
export type ContentAction = ContentActionRequest['action'];

const accountActionRequestSchema = z.object({
  target_type: z.literal('account'),
  target_id: idSchema,
  action: z.enum(['ban', 'reinstate']),
  expected_version: expectedVersionSchema,
});
export type AccountActionRequest = z.infer<typeof accountActionRequestSchema>;
export type AccountAction = AccountActionRequest['action'];

export const moderationActionRequestSchema = z.discriminatedUnion(
  'target_type',
  [contentActionRequestSchema, accountActionRequestSchema]
);
export type ModerationActionRequest = z.infer<
  typeof moderationActionRequestSchema
>;
export type ModerationAction = ModerationActionRequest['action'];

export type HiddenBy = 'reports' | 'moderator';

export interface HiddenStatus {
  hidden_by: HiddenBy;
  reasons: FlagReason[];
}

export interface AccountSummary extends Author {
  is_banned: boolean;
  created_at: string;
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
  reporters: AccountSummary[];
  hidden_by: HiddenBy | null;
  /** The post itself, or the post of an update. */
  post_id: string | null;
  /** A post's votes, and the state that they give it while it is visible. */
  trust: (VoteCounts & { state: TrustState }) | null;
  /** Changes with the content, its reports and `hidden_by`. It has no order. */
  version: number;
  created_at: string;
}

export interface ModerationQueueResponse {
  items: ModerationItem[];
  next_cursor: string | null;
}

export interface ModerationRecord {
  id: string;
  action: ModerationAction;
  target_type: ModerationActionRequest['target_type'];
  /** Null once the moderator has deleted their account. */
  moderator: Author | null;
  created_at: string;
}

/** GET /moderation/accounts/:userId */
export interface AccountReview extends AccountSummary {
  role: Role;
  suspended_until: string | null;
  /** Changes with `is_banned` and `suspended_until`. It has no order. */
  version: number;
  content_count: number;
  reports_made: { total_count: number; dismissed_count: number };
  reports_received: { total_count: number; deleted_content_count: number };
  /** Accounts that confirmed 3 or more of this account's posts. */
  frequent_confirmers: (AccountSummary & { confirmed_post_count: number })[];
  /** The latest actions on the account and its content, newest first. */
  actions: ModerationRecord[];
}
