// Merges the socket's post:* events into the post store.

import {
  EVENT_POST_DEFAULTS,
  isTrustState,
  type EventPost,
  type Post,
  type ServerEventPayloads,
} from '@hereabouts/shared';
import { recordServerTime, takeTimestampMs } from '../stores/clock';
import { reloadPost } from '../stores/postQueries';
import {
  isWholePost,
  mergePosts,
  postStore,
  selectPost,
  type PostFields,
  type PostStatus,
} from '../stores/postStore';

/**
 * Events omit the viewer's fields. A lower count can mean that `viewer_vote`
 * was changed on another device or reset by an edit. Only the author gets
 * `hidden_status`, and the `contact_text` of an expired post.
 */
function mayHaveNewViewerFields(previousPost: Post, post: Post): boolean {
  const countName = post.viewer_vote && (`${post.viewer_vote}_count` as const);
  const isOwnPost = post.author.id === postStore.getState().userId;
  return (
    (isOwnPost && !isTrustState(post.state)) ||
    (countName !== null && post[countName] < previousPost[countName])
  );
}

export function applyPostEvent(
  fields: PostFields,
  status: PostStatus = 'listed'
): void {
  const previousPost = selectPost(postStore.getState(), fields.id);
  const defaults = isWholePost(fields) && EVENT_POST_DEFAULTS;
  mergePosts([{ ...defaults, ...fields }], {
    userId: null,
    status,
    reportedAtMs: takeTimestampMs(),
  });

  const post = selectPost(postStore.getState(), fields.id);
  if (post && mayHaveNewViewerFields(previousPost ?? post, post))
    reloadPost(post.id);
}

export function applyStartEvent(post: EventPost): void {
  recordServerTime(post.starts_at);
  applyPostEvent(post);
}

export function applyStateEvent({
  post_id,
  ...fields
}: ServerEventPayloads['post:state']): void {
  applyPostEvent({ id: post_id, ...fields });
}

export function applyRemovalEvent({
  post_id,
  revision,
}: ServerEventPayloads['post:removed']): void {
  const entry = postStore.getState().entries.get(post_id);
  // An expired post has already arrived at this `revision`, and stays readable.
  if (entry?.fields.revision === revision) return;
  applyPostEvent({ id: post_id, revision, state: 'hidden' }, entry?.status);
}
