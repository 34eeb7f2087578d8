// The HTTP requests of the preview controls.

import type { Position, SessionResponse, User } from '@hereabouts/shared';
import axios, { type AxiosError } from 'axios';
import {
  API_PATH,
  CONTROL_PATH,
  type MailedCode,
  type NeighborAction,
} from '../../previewContract';

const client = axios.create({ baseURL: CONTROL_PATH });

// The body of a failed control request is its error message.
client.interceptors.response.use(null, (error: AxiosError<string>) => {
  throw new Error(error.response?.data || error.message);
});

export async function fetchUser(token: string): Promise<User> {
  const { data } = await axios.get<User>(`${API_PATH}/me`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return data;
}

export async function createTestSession(
  handle: string
): Promise<SessionResponse> {
  const { data } = await client.post<{ token: string }>('/sessions', {
    handle,
  });
  return { token: data.token, user: await fetchUser(data.token) };
}

export async function fetchLatestCode(): Promise<MailedCode | null> {
  const { data } = await client.get<MailedCode | null>('/latest-code');
  return data;
}

/** Resolves with the status message of `action`. */
export async function requestNeighborAction(
  action: NeighborAction,
  position: Position
): Promise<string> {
  const { data } = await client.post<{ message: string }>('/neighbor-actions', {
    action,
    position,
  });
  return data.message;
}
