// A failed API request or socket event.

import type { ErrorCode } from '@hereabouts/shared';

export type RequestErrorCode = ErrorCode | 'timeout' | 'network_error';

interface RequestErrorDetails {
  code: RequestErrorCode;
  message: string;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

export class RequestError extends Error {
  readonly code: RequestErrorCode;
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor({
    code,
    message,
    fields = {},
    retryAfterSeconds,
  }: RequestErrorDetails) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: RequestErrorCode[]
): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

/** No response arrived, so the server may or may not have applied the write. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'timeout', 'network_error');
}

/** A rejection handler that maps `not_found` to null. */
export function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}
