// Converts a feed tab to bounds on a post's starts_at and ends_at.

import type { FeedTab } from '../schemas/feed';
import type { Post } from '../schemas/posts';

/** Both bounds are exclusive. */
export interface TabWindow {
  startsBefore: Date;
  endsAfter: Date;
}

function getStartOfLocalDay(now: Date, dayOffset: number): Date {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset);
}

/**
 * Days begin in the system's time zone, because Hermes rejects some IANA names.
 * The server passes a `getStartOfDay` for the request's `time_zone`.
 */
export function getTabWindow(
  tab: FeedTab,
  now: Date,
  getStartOfDay = getStartOfLocalDay
): TabWindow {
  switch (tab) {
    case 'now':
      // Timestamps have millisecond precision, so this includes starts_at = now.
      return { startsBefore: new Date(now.getTime() + 1), endsAfter: now };
    case 'today':
      return { startsBefore: getStartOfDay(now, 1), endsAfter: now };
    case 'tomorrow':
      return {
        startsBefore: getStartOfDay(now, 2),
        endsAfter: getStartOfDay(now, 1),
      };
  }
}

export function isInTabWindow(
  post: Pick<Post, 'starts_at' | 'ends_at'>,
  { startsBefore, endsAfter }: TabWindow
): boolean {
  return (
    new Date(post.starts_at) < startsBefore &&
    new Date(post.ends_at) > endsAfter
  );
}
