// The user-facing label of each report and auto-flag reason.

import type { FlagReason } from '@hereabouts/shared';

export const FLAG_REASON_LABELS: Record<FlagReason, string> = {
  false: 'False or misleading',
  unsafe: 'Unsafe or abusive',
  spam: 'Spam',
  private_info: 'Private information',
  explicit_photo: 'Photo may be explicit',
  abusive_language: 'Words may be abusive',
  duplicate_posts: 'Posted several times',
  coordinated_votes: 'Confirmed by the same new accounts',
};
