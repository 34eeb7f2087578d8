// Converts a feed tab to bounds on a post's starts_at and ends_at.

import type { SearchTab } from '../schemas/feed';
import type { Post } from '../schemas/posts';

export interface TabWindow {
  startsAtOrAfter?: Date;
  startsBefore: Date;
  endsAfter: Date;
}

const MAX_TIME = new Date('9999-12-31T00:00:00Z');

function getStartOfLocalDay(now: Date, dayOffset: number): Date {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset);
}

/**
 * Days begin in the system's time zone, because Hermes rejects some IANA names.
 * The server passes a `getStartOfDay` for the request's `time_zone`.
 */
export function getTabWindow(
  tab: SearchTab,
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
    case 'later':
      return {
        startsAtOrAfter: getStartOfDay(now, 2),
        startsBefore: MAX_TIME,
        endsAfter: now,
      };
    case 'all':
      return { startsBefore: MAX_TIME, endsAfter: now };
  }
}

/** Returns isInTabWindow for parsed times, which is faster over many posts. */
export function createTabWindowFilter(tabWindow: TabWindow) {
  const startsAtOrAfterMs = tabWindow.startsAtOrAfter?.getTime() ?? -Infinity;
  const startsBeforeMs = tabWindow.startsBefore.getTime();
  const endsAfterMs = tabWindow.endsAfter.getTime();
  return (startTimeMs: number, endTimeMs: number): boolean =>
    startTimeMs >= startsAtOrAfterMs &&
    startTimeMs < startsBeforeMs &&
    endTimeMs > endsAfterMs;
}

export function isInTabWindow(
  post: Pick<Post, 'starts_at' | 'ends_at'>,
  tabWindow: TabWindow
): boolean {
  const isInWindow = createTabWindowFilter(tabWindow);
  return isInWindow(Date.parse(post.starts_at), Date.parse(post.ends_at));
}
