// The one HTTP client: bearer header, one retry, and errors as RequestError.

import type { ErrorResponse } from '@hereabouts/shared';
import axios, { AxiosError, isAxiosError, isCancel } from 'axios';
import axiosRetry from 'axios-retry';
import { RequestError } from '../helpers/RequestError';

const REQUEST_TIMEOUT_MS = 10_000;

export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

const unauthenticatedListeners = new Set<() => void>();

export function setApiToken(token: string | null): void {
  apiClient.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

/** Calls `listener` when the server refuses the current token. */
export function subscribeToUnauthenticated(listener: () => void): () => void {
  unauthenticatedListeners.add(listener);
  return () => unauthenticatedListeners.delete(listener);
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

  // A proxy's error page has no API error body.
  const body = response.data?.error ?? { code: 'service_unavailable', message };
  return new RequestError({
    ...body,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

// Writes are safe to repeat, so any request without a response is retried.
axiosRetry(apiClient, {
  retries: 1,
  shouldResetTimeout: true,
  retryCondition: error => !error.response && !isCancel(error),
});

apiClient.interceptors.response.use(undefined, (error: unknown) => {
  if (!isAxiosError<ErrorResponse>(error)) throw error;

  const isCurrentToken =
    error.config?.headers.Authorization ===
    apiClient.defaults.headers.common.Authorization;
  if (error.response?.status === 401 && isCurrentToken)
    unauthenticatedListeners.forEach(listener => listener());
  throw toRequestError(error);
});
