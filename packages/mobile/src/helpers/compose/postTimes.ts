// The PostTimes form value and its conversion to timestamps.

import {
  DEFAULT_POST_DURATION_MS,
  MINUTE_MS,
  type CreatePostRequest,
} from '@hereabouts/shared';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

export interface PostTimes {
  /** Null starts the post when the server stores it. */
  startsAt: string | null;
  /** Null ends the post `durationMs` after its start. */
  endsAt: string | null;
  durationMs: number;
}

export const DEFAULT_POST_TIMES: PostTimes = {
  startsAt: null,
  endsAt: null,
  durationMs: DEFAULT_POST_DURATION_MS,
};

export function resolvePostTimes(times: PostTimes, now: Date) {
  const startsAt = new Date(times.startsAt ?? now);
  const endsAt = new Date(
    times.endsAt ?? startsAt.getTime() + times.durationMs
  );
  return { startsAt, endsAt };
}

/** Includes only picked timestamps, so that the device clock has no effect. */
export function toRequestTimes({
  startsAt,
  endsAt,
  durationMs,
}: PostTimes): Pick<
  CreatePostRequest,
  'starts_at' | 'ends_at' | 'duration_minutes'
> {
  const hasDuration = !endsAt && durationMs !== DEFAULT_POST_DURATION_MS;
  return {
    starts_at: startsAt ?? undefined,
    ends_at: endsAt ?? undefined,
    duration_minutes: hasDuration ? durationMs / MINUTE_MS : undefined,
  };
}

/** Describes the feed tab of a post whose `startsAt` is after `now`. */
export function describeFeedPlacement(startsAt: Date, now: Date): string {
  switch (differenceInCalendarDays(startsAt, now)) {
    case 0:
      return 'Shows under Today, and under Now once it starts.';
    case 1:
      return 'Shows under Tomorrow, and under Now once it starts.';
    default:
      return 'Shows under “Later this week”, at the end of Tomorrow.';
  }
}
