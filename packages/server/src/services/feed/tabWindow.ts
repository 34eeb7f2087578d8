// Turns a feed tab into bounds on a post's times, in the viewer's time zone.

import type { FeedTab } from '@hereabouts/shared';
import { DateTime, IANAZone } from 'luxon';
import { createValidationError } from '../ApiError';

/** Both bounds are exclusive. */
export interface TabWindow {
  startsBefore: Date;
  endsAfter: Date;
}

export function getCurrentWindow(now: Date): TabWindow {
  // Timestamps have millisecond precision, so this includes starts_at = now.
  return { startsBefore: new Date(now.getTime() + 1), endsAfter: now };
}

function getStartOfDay(now: Date, timeZone: string, dayOffset: number): Date {
  // Luxon caches every spelling of a zone's name, so it gets only one.
  return DateTime.fromJSDate(now, {
    zone: IANAZone.create(timeZone.toLowerCase()),
  })
    .set({ hour: 12 })
    .plus({ days: dayOffset })
    .startOf('day')
    .toJSDate();
}

export function getTabWindow(
  tab: FeedTab,
  timeZone: string,
  now: Date
): TabWindow {
  if (!IANAZone.isValidZone(timeZone))
    throw createValidationError({ time_zone: 'Expected an IANA time zone' });

  switch (tab) {
    case 'now':
      return getCurrentWindow(now);
    case 'today':
      return { startsBefore: getStartOfDay(now, timeZone, 1), endsAfter: now };
    case 'tomorrow':
      return {
        startsBefore: getStartOfDay(now, timeZone, 2),
        endsAfter: getStartOfDay(now, timeZone, 1),
      };
  }
}
