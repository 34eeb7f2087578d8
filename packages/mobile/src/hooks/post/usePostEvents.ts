// Applies post events to the cache. Mounted once, for all screens.

import { useQueryClient } from '@tanstack/react-query';
import {
  applyPostEdit,
  applyPostState,
  removePost,
} from '../../services/postCache';
import { useSocketEvent } from '../useLiveUpdates';

export function usePostEvents(): void {
  const queryClient = useQueryClient();

  useSocketEvent('post:state', event => applyPostState(queryClient, event));
  useSocketEvent('post:updated', post => applyPostEdit(queryClient, post));
  useSocketEvent('post:removed', event =>
    removePost(queryClient, event.post_id)
  );
}
