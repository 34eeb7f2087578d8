// The error class for failed API requests and socket events, and its predicates.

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

/** Returns true if no response arrived, so the outcome of a write is unknown. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'timeout', 'network_error');
}

/** A rejection handler that maps `not_found` to null. */
export function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}
