// Turns a demo post's relative schedule into times, in this machine's time zone.

import { MINUTE_MS } from '@hereabouts/shared';
import {
  addDays,
  addHours,
  endOfDay,
  min,
  roundToNearestMinutes,
  startOfDay,
} from 'date-fns';
import type { Schedule } from './content/types';

const ANNOUNCEMENT_AGE_RATIO = 0.4;
const MIN_AGE_MS = 5 * MINUTE_MS;

function resolveStart(schedule: Schedule, now: Date): Date {
  if ('startedHoursAgo' in schedule)
    return addHours(now, -schedule.startedHoursAgo);
  if ('startsInHours' in schedule)
    return min([addHours(now, schedule.startsInHours), endOfDay(now)]);
  if ('startsInDays' in schedule)
    return addHours(
      startOfDay(addDays(now, schedule.startsInDays)),
      schedule.atHour
    );
  return addHours(startOfDay(addDays(now, 1)), schedule.tomorrowAtHour);
}

export function resolveSchedule(schedule: Schedule, now: Date) {
  const startsAt = roundToNearestMinutes(resolveStart(schedule, now), {
    nearestTo: 15,
    roundingMethod: 'floor',
  });
  // The later a post starts, the earlier it was announced, so that ages vary.
  const leadTimeMs = startsAt.getTime() - now.getTime();
  const ageMs = Math.max(
    -leadTimeMs,
    leadTimeMs * ANNOUNCEMENT_AGE_RATIO,
    MIN_AGE_MS
  );

  return {
    starts_at: startsAt,
    ends_at: addHours(startsAt, schedule.durationHours),
    created_at: new Date(now.getTime() - ageMs),
  };
}
