// Synchronizes `viewer_vote` in the post store with the votes of all of the
// account's devices.

import type {
  Post,
  ServerEventPayloads,
  VoteRequest,
} from '@hereabouts/shared';
import { sendVote } from '../api/posts';
import { reloadPost } from './postQueries';
import { createResponseSource, mergePosts, postStore } from './postStore';

let lastVoteRequest: Promise<Post> | undefined;

export function submitVote(postId: string, vote: VoteRequest): Promise<Post> {
  const source = createResponseSource();
  lastVoteRequest = sendVote(postId, vote).then(post => {
    mergePosts([post], source);
    return post;
  });
  return lastVoteRequest;
}

/** Fetches the post unless a response has set its `viewer_vote` at `revision` or later. */
export async function applyVoteEvent({
  post_id,
  revision,
}: ServerEventPayloads['vote:changed']): Promise<void> {
  // The event for this device's own vote arrives before the response.
  await lastVoteRequest?.catch(() => null);

  const entry = postStore.getState().entries.get(post_id);
  if ((entry?.fieldRevisions.viewer_vote ?? 0) < revision) reloadPost(post_id);
}
