// Converts an error to the API's error body or to an error page.

import {
  HTTP_STATUS_BY_ERROR_CODE,
  MAX_MESSAGE_BYTES,
} from '@hereabouts/shared';
import type { ErrorRequestHandler, RequestHandler, Response } from 'express';
import { FAILURE_PAGE, NOT_FOUND_PAGE } from '../pages/errorPages';
import { sendPage } from '../pages/layout';
import { ApiError } from '../services/errors/ApiError';
import type { Dependencies } from '../services/dependencies';
import { toApiError, toErrorResponse } from '../services/errors/toApiError';

/** Express sets a 4xx `status` on the errors of a malformed path or body. */
function translateExpressError(error: unknown): unknown {
  if (!(error instanceof Error && 'status' in error)) return error;
  if (error.status === 413)
    return new ApiError(
      'payload_too_large',
      `The JSON body exceeds ${MAX_MESSAGE_BYTES} bytes`
    );
  if (error.status === 400 || error.status === 415)
    return new ApiError(
      'validation_failed',
      'The path or the JSON body is malformed'
    );
  return error;
}

export const rejectUnknownRoute: RequestHandler = request => {
  throw new ApiError(
    'not_found',
    `No route for ${request.method} ${request.path}`
  );
};

/** Sets the status and headers for `error`, and returns it as an ApiError. */
export function setErrorStatus(
  { logger }: Dependencies,
  response: Response,
  error: unknown
): ApiError {
  const apiError = toApiError(translateExpressError(error), logger);
  if (apiError.retryAfterSeconds !== undefined)
    response.set('Retry-After', String(apiError.retryAfterSeconds));
  response.status(HTTP_STATUS_BY_ERROR_CODE[apiError.code]);
  return apiError;
}

export function handleErrors(dependencies: Dependencies): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) next(error);
    else
      response.json(
        toErrorResponse(setErrorStatus(dependencies, response, error))
      );
  };
}

export function handlePageErrors(
  dependencies: Dependencies
): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }

    const { code } = setErrorStatus(dependencies, response, error);
    // A truncated link fails validation.
    if (code === 'not_found' || code === 'validation_failed')
      sendPage(response.status(404), NOT_FOUND_PAGE);
    else sendPage(response, FAILURE_PAGE);
  };
}
