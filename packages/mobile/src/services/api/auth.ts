// API calls for sign-in and the user's own account.

import type {
  AccountStatus,
  CodeRequest,
  DeletionRequest,
  SessionRequest,
  SessionResponse,
  UpdateUserRequest,
  User,
} from '@hereabouts/shared';
import { apiClient } from './apiClient';

export async function requestSignInCode(request: CodeRequest): Promise<void> {
  await apiClient.post('/auth/codes', request);
}

export async function createSession(
  request: SessionRequest
): Promise<SessionResponse> {
  // The code is single-use, so a retry would fail with `invalid_code`.
  const response = await apiClient.post<SessionResponse>(
    '/auth/sessions',
    request,
    { 'axios-retry': { retries: 0 } }
  );
  return response.data;
}

export async function deleteSession(token: string): Promise<void> {
  await apiClient.delete('/auth/sessions/current', {
    headers: { Authorization: `Bearer ${token}` },
  });
}

export async function deleteAllSessions(): Promise<void> {
  await apiClient.delete('/auth/sessions');
}

export async function requestDeletion(request: DeletionRequest): Promise<void> {
  await apiClient.post('/me/deletion', request);
}

export async function fetchAccountStatus(
  userId: string
): Promise<AccountStatus> {
  const response = await apiClient.get<AccountStatus>(
    `/auth/accounts/${userId}`
  );
  return response.data;
}

export async function fetchUser(): Promise<User> {
  const response = await apiClient.get<User>('/me');
  return response.data;
}

export async function updateUser(changes: UpdateUserRequest): Promise<User> {
  const response = await apiClient.patch<User>('/me', changes);
  return response.data;
}
