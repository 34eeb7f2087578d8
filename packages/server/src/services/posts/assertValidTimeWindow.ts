// Throws `validation_failed` for a time window that findTimeWindowError rejects.

import { findTimeWindowError } from '@hereabouts/shared';
import { createValidationError } from '../errors/ApiError';

export function assertValidTimeWindow(
  startsAt: Date,
  endsAt: Date,
  now: Date
): void {
  const error = findTimeWindowError(startsAt, endsAt, now);
  if (error) throw createValidationError({ [error.field]: error.message });
}
