// The axios instance for the API. Adds the bearer header, retries once and
// rejects with RequestError.

import {
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorResponse,
} from '@hereabouts/shared';
import axios, {
  AxiosError,
  isAxiosError,
  isCancel,
  type AxiosResponse,
} from 'axios';
import axiosRetry from 'axios-retry';
import { RequestError } from '../../helpers/errors/RequestError';

const REQUEST_TIMEOUT_MS = 10_000;

export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

const unauthenticatedListeners = new Set<() => void>();

export function setApiToken(token: string | null): void {
  apiClient.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

/**
 * Calls `listener` on a 401 for the current token. Returns the unsubscribe function.
 */
export function subscribeToUnauthenticated(listener: () => void): () => void {
  unauthenticatedListeners.add(listener);
  return () => unauthenticatedListeners.delete(listener);
}

function hasCurrentToken({ config }: AxiosResponse): boolean {
  const { Authorization } = config.headers;
  return (
    Boolean(Authorization) &&
    Authorization === apiClient.defaults.headers.common.Authorization
  );
}

/** Rejects a response to a previous session's token, so that it is not cached. */
function rejectEndedSessionData(response: AxiosResponse): AxiosResponse {
  if (
    response.data &&
    response.config.headers.Authorization &&
    !hasCurrentToken(response)
  ) {
    throw new RequestError({
      code: 'unauthenticated',
      message: 'The session ended while the request was in flight',
    });
  }
  return response;
}

function toRequestError({
  code,
  message,
  response,
}: AxiosError<Partial<ErrorResponse> | undefined>): RequestError {
  if (!response)
    return new RequestError({
      code: code === AxiosError.ECONNABORTED ? 'timeout' : 'network_error',
      message,
    });

  // A proxy's error has no code, and a newer server's code may be unknown.
  const body = response.data?.error;
  if (!body || !(body.code in HTTP_STATUS_BY_ERROR_CODE))
    return new RequestError({ code: 'service_unavailable', message });
  return new RequestError({
    ...body,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

// Writes are idempotent, so any request without a response is retried.
axiosRetry(apiClient, {
  retries: 1,
  shouldResetTimeout: true,
  retryCondition: error => !error.response && !isCancel(error),
});

apiClient.interceptors.response.use(
  rejectEndedSessionData,
  (error: unknown) => {
    if (!isAxiosError<ErrorResponse>(error)) throw error;

    if (error.response?.status === 401 && hasCurrentToken(error.response))
      unauthenticatedListeners.forEach(listener => listener());
    throw toRequestError(error);
  }
);
