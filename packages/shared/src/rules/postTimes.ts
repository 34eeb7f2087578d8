// The rules on a post's time window. They depend on `now`, so they are not in a
// schema.

import {
  EDIT_WINDOW_MS,
  MAX_POST_DURATION_MS,
  MAX_POST_LEAD_TIME_MS,
} from '../limits';
import type { PostState } from './trust';

interface TimeWindowError {
  field: 'starts_at' | 'ends_at';
  message: string;
}

export function findTimeWindowError(
  startsAt: Date,
  endsAt: Date,
  now: Date
): TimeWindowError | null {
  if (startsAt.getTime() - now.getTime() > MAX_POST_LEAD_TIME_MS) {
    return { field: 'starts_at', message: 'Start within the next 7 days' };
  }
  if (endsAt <= startsAt) {
    return { field: 'ends_at', message: 'The end must be after the start' };
  }
  if (endsAt <= now) {
    return { field: 'ends_at', message: 'The end time has already passed' };
  }
  if (endsAt.getTime() - startsAt.getTime() > MAX_POST_DURATION_MS) {
    return { field: 'ends_at', message: 'A post can last up to 7 days' };
  }
  return null;
}

export function isEditWindowOpen(createdAt: Date, now: Date): boolean {
  return now.getTime() - createdAt.getTime() <= EDIT_WINDOW_MS;
}

/** A post is expired from `endsAt` on, before the expiry job has stored that. */
export function resolvePostState(
  storedState: PostState,
  endsAt: Date,
  now: Date
): PostState {
  return storedState !== 'hidden' && endsAt <= now ? 'expired' : storedState;
}
