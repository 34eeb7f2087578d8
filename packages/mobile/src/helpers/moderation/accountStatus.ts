// Checks an account's age, and formats its suspension or ban as user-facing text.

import { NEW_ACCOUNT_AGE_MS, type User } from '@hereabouts/shared';
import { formatDateTime, type Clock } from '../format/formatTime';

export interface Restriction {
  title: string;
  message: string;
}

export function isNewAccount(
  { created_at }: Pick<User, 'created_at'>,
  { now }: Clock
): boolean {
  return now.getTime() - Date.parse(created_at) < NEW_ACCOUNT_AGE_MS;
}

/** Returns null if `user` is neither banned nor suspended. */
export function describeRestriction(
  { is_banned, suspended_until }: User,
  clock: Clock
): Restriction | null {
  if (is_banned)
    return {
      title: 'Your account is banned',
      message:
        'A moderator banned your account. Others can’t see what you wrote, and your votes don’t count. You can still read, sign out or delete your data.',
    };
  if (!suspended_until || new Date(suspended_until) <= clock.now) return null;

  return {
    title: 'Your account is suspended',
    message: `A moderator suspended your account until ${formatDateTime(new Date(suspended_until), clock)}. You can’t post, vote, ask, answer or follow. You can still read, unfollow, and close or delete what you posted.`,
  };
}
