// ApiError, an error that is sent to the client as the API's error body.

import type { ErrorCode } from '@hereabouts/shared';

interface ApiErrorOptions {
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fields?: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message);
    this.code = code;
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createValidationError(
  fields: Record<string, string>
): ApiError {
  const fieldPaths = Object.keys(fields).join(', ');
  return new ApiError('validation_failed', `Invalid value for ${fieldPaths}`, {
    fields,
  });
}

export function createNotFoundError(resource: string, id: string): ApiError {
  return new ApiError('not_found', `No ${resource} with id ${id}`);
}

export function createIdConflictError(id: string): ApiError {
  return new ApiError('id_conflict', `id ${id} belongs to another user`);
}
