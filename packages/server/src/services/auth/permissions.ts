// Who may do what. HTTP requests and socket events pass the same checks.

import type { Author, User } from '@hereabouts/shared';
import { ApiError } from '../errors/ApiError';
import type { Session } from './sessions';

interface Caller {
  session: Session | null;
}

export function getViewerId(caller: Caller): string | null {
  return caller.session?.user.id ?? null;
}

export function requireSession(caller: Caller): Session {
  if (!caller.session)
    throw new ApiError('unauthenticated', 'A bearer token is required');
  return caller.session;
}

export function requireUser(caller: Caller): User {
  return requireSession(caller).user;
}

export function assertNotSuspended({ suspended_until }: User): void {
  if (suspended_until)
    throw new ApiError(
      'account_suspended',
      `The account is suspended until ${suspended_until}`
    );
}

/** A user who may write: one with a handle, who is not suspended. */
export function requireMember(caller: Caller): Author {
  const user = requireUser(caller);
  if (user.handle === null)
    throw new ApiError('handle_required', 'Set a handle with PATCH /me first');
  assertNotSuspended(user);
  return { id: user.id, handle: user.handle };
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
