// Resolves a feed tab in the time zone of a request.

import {
  getTabWindow,
  type SearchTab,
  type TabWindow,
} from '@hereabouts/shared';
import { DateTime, IANAZone } from 'luxon';
import { createValidationError } from '../errors/ApiError';

// Validating a name builds an Intl.DateTimeFormat, which is slow.
const validZoneNames = new Set<string>();

function parseTimeZone(timeZone: string): IANAZone {
  // Luxon's cache of zone names is unbounded, so it gets only valid, lowercase names.
  const name = timeZone.toLowerCase();
  if (!validZoneNames.has(name) && !IANAZone.isValidZone(name))
    throw createValidationError({ time_zone: 'Expected an IANA time zone' });

  validZoneNames.add(name);
  return IANAZone.create(name);
}

export function getZonedTabWindow(
  tab: SearchTab,
  timeZone: string,
  now: Date
): TabWindow {
  const zone = parseTimeZone(timeZone);

  // Rounds down twice, because a day that skips midnight starts at 01:00.
  return getTabWindow(tab, now, (time, dayOffset) =>
    DateTime.fromJSDate(time, { zone })
      .startOf('day')
      .plus({ days: dayOffset })
      .startOf('day')
      .toJSDate()
  );
}
