// A post as plain text for the share sheet.

import {
  describePostKind,
  describePostState,
  listPostFacts,
  type Post,
} from '@hereabouts/shared';
import {
  formatDatedTimeRange,
  formatDateTime,
  type Clock,
} from '../format/formatTime';

export function createShareText(post: Post, clock: Clock): string {
  const mapUrl = `https://www.google.com/maps/search/?api=1&query=${post.display_lat.toFixed(5)},${post.display_lng.toFixed(5)}`;

  return [
    `${describePostKind(post)}: ${post.title}`,
    post.body,
    ...listPostFacts(post, date => formatDateTime(date, clock)).map(
      fact => `${fact.label}: ${fact.value}`
    ),
    `When: ${formatDatedTimeRange(new Date(post.starts_at), new Date(post.ends_at), clock)}`,
    `${post.is_sensitive ? 'Approximate area' : 'Where'}: ${mapUrl}`,
    `${describePostState(post)} on Hereabouts (${post.confirm_count} confirmed, ${post.dispute_count} disputed)`,
  ]
    .filter(Boolean)
    .join('\n');
}
