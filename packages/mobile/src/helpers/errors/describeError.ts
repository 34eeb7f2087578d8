// Maps each error code to its user-facing message.

import {
  EDIT_WINDOW_MS,
  MAX_BLOCKS,
  MAX_FIRST_DAY_REPORT_TARGETS,
  MAX_FOLLOWS,
  MAX_OPEN_QUESTIONS,
} from '@hereabouts/shared';
import { formatDuration } from '../format/formatTime';
import { RequestError, type RequestErrorCode } from './RequestError';

const MESSAGES: Record<RequestErrorCode, string> = {
  network_error: 'No connection. Check your network and try again.',
  timeout: 'That took too long. Try again.',
  validation_failed: 'Something isn’t filled in right. Check it and try again.',
  invalid_code: 'That code is wrong or has expired.',
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  forbidden: 'You’re not allowed to do that.',
  handle_required: 'Pick a handle first.',
  disposable_email:
    'Disposable e-mail addresses can’t be used. Use one that you’ll keep.',
  account_frozen:
    'This account is being deleted. You can sign up again in a day.',
  account_suspended:
    'A moderator has suspended your account. Your profile says more.',
  account_banned:
    'A moderator has banned your account. Your profile says more.',
  edit_window_closed: `Posts can only be edited in their first ${formatDuration(EDIT_WINDOW_MS)}.`,
  vote_distance_exceeded: 'Too far to verify',
  self_vote_forbidden: 'You can’t vote on your own post.',
  answer_distance_exceeded: 'Get closer to answer',
  update_distance_exceeded: 'Get closer to add an update',
  not_found: 'This is no longer available.',
  id_conflict: 'That couldn’t be saved. Start a new one.',
  handle_taken: 'That handle is taken. Try another.',
  version_conflict: 'This changed while you were looking. Check it again.',
  post_expired: 'This post has ended.',
  question_closed: 'This question has closed.',
  open_question_limit_exceeded: `You already have ${MAX_OPEN_QUESTIONS} open questions. Close one to ask another.`,
  follow_limit_exceeded: `You can follow up to ${MAX_FOLLOWS} things. Unfollow one first.`,
  block_limit_exceeded: `You can block up to ${MAX_BLOCKS} people. Unblock one first.`,
  room_limit_exceeded: 'Live updates are paused. Pull down to refresh.',
  payload_too_large: 'That’s too large to send.',
  photo_not_passed: 'A photo hasn’t passed its checks. Add it again.',
  photo_requires_face_blur:
    'A photo still needs its faces blurred. Add it again.',
  rate_limited: 'You’re doing that too often. Try again later.',
  report_limit_exceeded: `New accounts can report up to ${MAX_FIRST_DAY_REPORT_TARGETS} things on their first day.`,
  internal_error: 'Something went wrong. Try again.',
  service_unavailable:
    'Hereabouts can’t do that right now. Try again in a moment.',
};

export function describeError(error: unknown): string {
  if (!(error instanceof RequestError)) return MESSAGES.internal_error;
  if (error.code === 'rate_limited' && error.retryAfterSeconds) {
    return `You’re doing that too often. Try again in ${formatDuration(error.retryAfterSeconds * 1_000)}.`;
  }
  return MESSAGES[error.code];
}

/** Returns `error.fields[fieldName]` if set, otherwise the message for `error.code`. */
export function describeFieldError(error: unknown, fieldName: string): string {
  const fields = error instanceof RequestError ? error.fields : {};
  return fields[fieldName] ?? describeError(error);
}
