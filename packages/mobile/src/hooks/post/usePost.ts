// Hooks that read posts from the post store, and fetch a single post.

import { MINUTE_MS, type Post } from '@hereabouts/shared';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { RequestError } from '../../helpers/errors/RequestError';
import { groupByStartDay } from '../../services/stores/postLists';
import { getPostQueryOptions } from '../../services/stores/postQueries';
import {
  isPostRemoved,
  isWholePost,
  postStore,
  selectPost,
} from '../../services/stores/postStore';
import { usePollingInterval, useRooms } from '../useLiveUpdates';
import { usePostSelector } from './usePostSelector';
import { useSavedAtMs } from './useSavedAtMs';

const NOT_FOUND_ERROR = new RequestError({
  code: 'not_found',
  message: 'The post is deleted or not visible to the viewer',
});

export function useStoredPost(postId: string): Post | undefined {
  return useStore(postStore, state => selectPost(state, postId));
}

export function usePostIdsByStartDay(postIds: string[]) {
  return usePostSelector(state => groupByStartDay(state, postIds));
}

/** Loads the post and joins its room. */
export function usePost(postId: string) {
  const post = useStoredPost(postId);
  const { isRemoved, roomIds } = usePostSelector(state => {
    const fields = state.entries.get(postId)?.fields;
    return {
      isRemoved: isPostRemoved(state, postId),
      // A removed post keeps `room_id`, to receive the event that restores it.
      roomIds: fields && isWholePost(fields) ? [fields.room_id] : undefined,
    };
  });
  const query = useQuery({
    ...getPostQueryOptions(postId),
    refetchInterval: usePollingInterval() || (!roomIds && MINUTE_MS),
  });
  useRooms(roomIds, () => void query.refetch());
  const savedAtMs = useSavedAtMs(query, [postId]);

  const isNotFound = !post && (isRemoved || query.data === false);
  const error = isNotFound ? NOT_FOUND_ERROR : query.error;
  return {
    data: post,
    error,
    isError: error !== null,
    refetch: query.refetch,
    savedAtMs,
  };
}
