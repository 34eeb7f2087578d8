// Converts any error of a route or socket handler to an ApiError.

import type { ErrorResponse } from '@hereabouts/shared';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { ApiError, createValidationError } from './ApiError';
import { isTransientFault } from './isTransientFault';

const RETRY_AFTER_SECONDS = 5;

function listFieldMessages(error: ZodError): Record<string, string> {
  // Reversed, so that the first issue of each field overwrites the later ones.
  return Object.fromEntries(
    error.issues
      .toReversed()
      .map(issue => [issue.path.join('.') || 'request', issue.message])
  );
}

/** Logs an unexpected `error`, and omits its details from the result. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    if (error.cause) logger.error({ err: error.cause }, error.message);
    return error;
  }
  if (error instanceof ZodError)
    return createValidationError(listFieldMessages(error));

  if (isTransientFault(error)) {
    const message = 'The database or the photo storage is unavailable';
    logger.error({ err: error }, message);
    return new ApiError('service_unavailable', message, {
      retryAfterSeconds: RETRY_AFTER_SECONDS,
    });
  }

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
