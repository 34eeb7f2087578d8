// Classifies anything that a route or a socket handler throws.

import type { ErrorResponse } from '@hereabouts/shared';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { ApiError, createValidationError } from './ApiError';

function listFieldMessages(error: ZodError): Record<string, string> {
  // Reversed, so that the first issue of each field wins.
  return Object.fromEntries(
    error.issues
      .toReversed()
      .map(issue => [issue.path.join('.') || 'request', issue.message])
  );
}

/** Logs an unexpected error, whose details never reach the client. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError)
    return createValidationError(listFieldMessages(error));

  logger.error({ err: error }, 'Unexpected error');
  return new ApiError('internal_error', 'Internal server error');
}

export function toErrorResponse({
  code,
  message,
  fields,
}: ApiError): ErrorResponse {
  return { error: { code, message, fields } };
}
