// A post's time window as the form holds it, and its conversion to timestamps.

import {
  DEFAULT_POST_DURATION_MS,
  MAX_POST_DURATION_MS,
  MINUTE_MS,
  type CreatePostRequest,
} from '@hereabouts/shared';

export interface PostTimes {
  /** Null starts the post when it is submitted. */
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

const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

export function resolvePostTimes(times: PostTimes, now: Date) {
  const startsAt = new Date(times.startsAt ?? now);
  const endsAt = new Date(
    times.endsAt ?? startsAt.getTime() + times.durationMs
  );
  return { startsAt, endsAt };
}

/** Omits each timestamp that the server can derive from its own clock. */
export function toRequestTimes(
  times: PostTimes,
  now: Date
): Pick<CreatePostRequest, 'starts_at' | 'ends_at'> {
  const { endsAt } = resolvePostTimes(times, now);
  if (times.startsAt !== null)
    return { starts_at: times.startsAt, ends_at: endsAt.toISOString() };
  if (times.endsAt === null && times.durationMs === DEFAULT_POST_DURATION_MS)
    return {};

  // A device clock ahead of the server's would exceed the maximum duration.
  const maxEndsAtMs = now.getTime() + MAX_POST_DURATION_MS - MAX_CLOCK_SKEW_MS;
  return {
    ends_at: new Date(Math.min(endsAt.getTime(), maxEndsAtMs)).toISOString(),
  };
}
