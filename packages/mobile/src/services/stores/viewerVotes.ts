// Synchronizes `viewer_vote` in the post store with the votes of all of the
// account's devices.

import type {
  Post,
  ServerEventPayloads,
  VoteRequest,
} from '@hereabouts/shared';
import { sendVote } from '../api/posts';
import { reloadPost } from './postQueries';
import {
  createPartialSource,
  createResponseSource,
  mergePosts,
  postStore,
  selectPost,
} from './postStore';

let lastVoteRequest: Promise<Post> | undefined;

export function submitVote(postId: string, vote: VoteRequest): Promise<Post> {
  const source = createResponseSource();
  lastVoteRequest = sendVote(postId, vote).then(post => {
    mergePosts([post], source);
    return post;
  });
  return lastVoteRequest;
}

/** The events for this device's own vote arrive before its response. */
async function waitForVoteResponse(): Promise<void> {
  await lastVoteRequest?.catch(() => null);
}

/** Fetches the post unless a response has set its `viewer_vote` at `revision` or later. */
export async function applyVoteChangedEvent({
  post_id,
  revision,
}: ServerEventPayloads['vote:changed']): Promise<void> {
  await waitForVoteResponse();
  const { entries, userId } = postStore.getState();
  if ((entries.get(post_id)?.fieldRevisions.viewer_vote ?? 0) >= revision)
    return;

  // Clears the outdated vote, because the fetch can fail.
  mergePosts(
    [{ id: post_id, revision, viewer_vote: null }],
    createPartialSource(userId)
  );
  reloadPost(post_id);
}

/** Fetches the post unless it is stored with a `viewer_vote`. */
export async function applyVoteExistsEvent({
  post_id,
}: ServerEventPayloads['vote:exists']): Promise<void> {
  await waitForVoteResponse();
  if (!selectPost(postStore.getState(), post_id)?.viewer_vote)
    reloadPost(post_id);
}
