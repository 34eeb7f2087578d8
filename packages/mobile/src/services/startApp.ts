// Initializes the services and loads the StartupState for the first render.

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
      queries: {
        // apiClient already retries.
        retry: false,
        // realtimeClient refetches the queries that missed events.
        refetchOnReconnect: query => query.state.status === 'error',
      },
      // An offline mutation fails immediately instead of pausing until reconnection.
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
