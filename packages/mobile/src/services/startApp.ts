// Configures the services and loads what the first render needs.

import type { SessionResponse } from '@hereabouts/shared';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { apiClient } from './api/apiClient';
import type { DeviceServices } from './deviceServices';
import { initializeDraftStore } from './drafts/draftStore';
import { watchAppState } from './network';
import {
  DEFAULT_PREFERENCES,
  storedPreferences,
  type Preferences,
} from './storage/preferences';
import { restorePosts } from './storage/savedPosts';
import { restoreSession } from './storage/storedSession';

export interface StartupState {
  queryClient: QueryClient;
  preferences: Preferences;
  session: SessionResponse | null;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // apiClient already retries.
      queries: { retry: false },
      // A write made offline fails at once instead of being sent much later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function startApp({
  apiBaseUrl,
  photos,
  tokenStorage,
  watchConnectivity,
}: DeviceServices): Promise<StartupState> {
  apiClient.defaults.baseURL = apiBaseUrl;
  onlineManager.setEventListener(watchConnectivity);
  watchAppState();
  initializeDraftStore(photos);

  const [preferences, session] = await Promise.all([
    storedPreferences.load(),
    restoreSession(tokenStorage),
  ]);
  await restorePosts(session?.user.id ?? null);
  return {
    queryClient: createQueryClient(),
    preferences: { ...DEFAULT_PREFERENCES, ...preferences },
    session,
  };
}
