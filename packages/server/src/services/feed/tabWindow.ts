// Turns a feed tab into bounds on a post's times, in the viewer's time zone.

import type { FeedTab } from '@hereabouts/shared';
import { DateTime, IANAZone } from 'luxon';
import { createValidationError } from '../errors/ApiError';

/** Both bounds are exclusive. */
export interface TabWindow {
  startsBefore: Date;
  endsAfter: Date;
}

// Validating a name builds an Intl.DateTimeFormat, which is slow.
const validZoneNames = new Set<string>();

function parseTimeZone(timeZone: string): IANAZone {
  // Luxon caches every name that it is given, so it gets valid names only, in
  // one spelling.
  const name = timeZone.toLowerCase();
  if (!validZoneNames.has(name) && !IANAZone.isValidZone(name))
    throw createValidationError({ time_zone: 'Expected an IANA time zone' });

  validZoneNames.add(name);
  return IANAZone.create(name);
}

export function getCurrentWindow(now: Date): TabWindow {
  // Timestamps have millisecond precision, so this includes starts_at = now.
  return { startsBefore: new Date(now.getTime() + 1), endsAfter: now };
}

/** Rounds down twice, because a day that skips midnight starts at 01:00. */
function getStartOfDay(now: Date, zone: IANAZone, dayOffset: number): Date {
  return DateTime.fromJSDate(now, { zone })
    .startOf('day')
    .plus({ days: dayOffset })
    .startOf('day')
    .toJSDate();
}

export function getTabWindow(
  tab: FeedTab,
  timeZone: string,
  now: Date
): TabWindow {
  const zone = parseTimeZone(timeZone);

  switch (tab) {
    case 'now':
      return getCurrentWindow(now);
    case 'today':
      return { startsBefore: getStartOfDay(now, zone, 1), endsAfter: now };
    case 'tomorrow':
      return {
        startsBefore: getStartOfDay(now, zone, 2),
        endsAfter: getStartOfDay(now, zone, 1),
      };
  }
}
