// GET /alerts as a list of ids into the post store, and the selectors that read it.

import {
  isTrustState,
  type AlertPost,
  type AreaQuery,
} from '@hereabouts/shared';
import type {
  AlertList,
  StoredAlert,
} from '../../helpers/notifications/areaAlerts';
import { fetchAlerts } from '../api/notifications';
import {
  createResponseSource,
  isPostRemoved,
  mergePosts,
  type PostStoreState,
} from '../stores/postStore';

export async function loadAlertList(area: AreaQuery): Promise<AlertList> {
  const source = createResponseSource();
  const response = await fetchAlerts(area);
  mergePosts(response.posts, { ...source, userId: null });
  return {
    postIds: response.posts.map(post => post.id),
    truncatedCategories: response.truncated_categories,
    roomIds: response.room_ids,
  };
}

/** Omits the posts that have been removed or have expired since they were listed. */
export function selectAlertPosts(
  state: PostStoreState,
  postIds: string[] = []
): AlertPost[] {
  return postIds
    .filter(postId => !isPostRemoved(state, postId))
    .flatMap(postId => state.entries.get(postId)?.fields ?? [])
    .filter((fields): fields is AlertPost => 'title' in fields)
    .filter(post => isTrustState(post.state));
}

/** Returns the ids of the `alerts` whose post is removed, or closed before `ends_at`. */
export function selectWithdrawnAlertIds(
  state: PostStoreState,
  alerts: StoredAlert[],
  now: Date
): string[] {
  return alerts
    .filter(
      ({ id, ends_at }) =>
        isPostRemoved(state, id) ||
        (state.entries.get(id)?.fields.state === 'expired' &&
          new Date(ends_at) > now)
    )
    .map(alert => alert.id);
}
