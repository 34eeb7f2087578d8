// Merges the socket's post:* events into the post store.

import {
  EVENT_POST_DEFAULTS,
  isTrustState,
  type EventPost,
  type ServerEventPayloads,
} from '@hereabouts/shared';
import { recordServerTime, takeTimestampMs } from '../stores/clock';
import { reloadPost } from '../stores/postQueries';
import {
  createPartialSource,
  isWholePost,
  mergePosts,
  postStore,
  selectPost,
  type PostFields,
} from '../stores/postStore';

export function applyPostEvent(fields: PostFields): void {
  if (isWholePost(fields)) {
    mergePosts([{ ...EVENT_POST_DEFAULTS, ...(fields as EventPost) }], {
      userId: null,
      status: 'listed',
      reportedAtMs: takeTimestampMs(),
    });
  } else {
    mergePosts([fields], createPartialSource(null));
  }

  // Only the author's response has `hidden_status`, and an ended post's `contact_text`.
  const state = postStore.getState();
  const post = selectPost(state, fields.id);
  if (post?.author.id === state.userId && !isTrustState(post.state))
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
  applyPostEvent({ id: post_id, revision, state: 'hidden' });
}
