// Applies post events to the cache. Mounted once, for all screens.

import { useQueryClient } from '@tanstack/react-query';
import {
  applyPostEdit,
  applyPostState,
  removePost,
} from '../../services/stores/postCache';
import { useSocketEvent } from '../useLiveUpdates';
import { usePostStateEvent } from './usePostStateEvent';

export function usePostEvents(): void {
  const queryClient = useQueryClient();

  usePostStateEvent(event => applyPostState(queryClient, event));
  useSocketEvent('post:updated', post => applyPostEdit(queryClient, post));
  useSocketEvent('post:removed', event =>
    removePost(queryClient, event.post_id)
  );
}
