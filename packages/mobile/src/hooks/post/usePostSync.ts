// Connects the post store to the socket and to storage. Mounted once, for all screens.

import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { usePreferences } from '../../context/PreferencesContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useIsForeground, useIsOnline } from '../../context/useAppStatus';
import {
  applyPostEvent,
  applyRemovalEvent,
  applyStartEvent,
  applyStateEvent,
} from '../../services/realtime/postEvents';
import { savePosts } from '../../services/storage/savedPosts';
import { subscribeToClock } from '../../services/stores/clock';
import { evictPosts } from '../../services/stores/evictPosts';
import { markPostsStale, postStore } from '../../services/stores/postStore';
import {
  applyVoteChangedEvent,
  applyVoteExistsEvent,
} from '../../services/stores/viewerVotes';
import { useSocketEvent } from '../useLiveUpdates';

const SAVE_INTERVAL_MS = 5_000;

export function usePostSync(): void {
  const queryClient = useQueryClient();
  const { center, radiusKm } = useSearchArea();
  const { manualPlace } = usePreferences().preferences;
  const isForeground = useIsForeground();
  const isActive = useIsOnline() && isForeground;

  useSocketEvent('post:created', applyPostEvent);
  useSocketEvent('post:updated', applyPostEvent);
  useSocketEvent('post:started', applyStartEvent);
  useSocketEvent('post:state', applyStateEvent);
  useSocketEvent('post:removed', applyRemovalEvent);
  useSocketEvent('vote:changed', event => void applyVoteChangedEvent(event));
  useSocketEvent('vote:exists', event => void applyVoteExistsEvent(event));

  useEffect(() => {
    if (!isActive) markPostsStale();
  }, [isActive]);
  // A layout effect, so that it precedes the requests for the new place.
  useLayoutEffect(markPostsStale, [manualPlace]);

  const evictAndSavePosts = useEffectEvent(() => {
    evictPosts(queryClient, center);
    void savePosts(center, radiusKm);
  });

  useEffect(() => {
    if (!isActive) return undefined;

    let savedState = postStore.getState();
    function saveChanges() {
      if (postStore.getState() !== savedState) evictAndSavePosts();
      savedState = postStore.getState();
    }

    const unsubscribe = subscribeToClock(SAVE_INTERVAL_MS, saveChanges);
    return () => {
      unsubscribe();
      saveChanges();
    };
  }, [isActive]);
}
