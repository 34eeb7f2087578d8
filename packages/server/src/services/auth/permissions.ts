// The authorization checks of HTTP requests and socket events.

import type { Author, User } from '@hereabouts/shared';
import { ApiError } from '../errors/ApiError';
import type { Session } from './sessions';

interface Caller {
  session: Session | null;
  /** The HTTP method; absent for a socket event. */
  method?: string;
}

export function getViewerId(caller: Caller): string | null {
  return caller.session?.user.id ?? null;
}

export function requireSession(caller: Caller): Session {
  if (!caller.session)
    throw new ApiError('unauthenticated', 'A bearer token is required');
  return caller.session;
}

function assertNotBanned({ is_banned }: User): void {
  if (is_banned)
    throw new ApiError(
      'account_banned',
      'The account is banned; GET /about has the contact address'
    );
}

/** Allows a banned user only GET. Sign-out and deletion use requireSession. */
export function requireUser(caller: Caller): User {
  const { user } = requireSession(caller);
  if (caller.method !== 'GET') assertNotBanned(user);
  return user;
}

export function assertNotSuspended({ suspended_until }: User): void {
  if (suspended_until)
    throw new ApiError(
      'account_suspended',
      `The account is suspended until ${suspended_until}`
    );
}

/** Requires a handle and no ban. A suspended user may close or delete own content. */
export function requireAuthor(caller: Caller): Author {
  const { user } = requireSession(caller);
  assertNotBanned(user);
  if (user.handle === null)
    throw new ApiError('handle_required', 'Set a handle with PATCH /me first');
  return { id: user.id, handle: user.handle };
}

/** Requires a handle, no ban and no suspension. */
export function requireMember(caller: Caller): Author {
  const author = requireAuthor(caller);
  assertNotSuspended(requireSession(caller).user);
  return author;
}

export function requireModerator(caller: Caller): Author {
  if (requireUser(caller).role !== 'moderator')
    throw new ApiError('forbidden', 'The moderator role is required');
  return requireMember(caller);
}

export function assertIsAuthor(
  content: { author_id: string },
  userId: string
): void {
  if (content.author_id !== userId)
    throw new ApiError('forbidden', 'Only the author may do this');
}
