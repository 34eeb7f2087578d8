// Voting. A pending vote is kept beside the cached post, not in it, so that a
// refusal needs no rollback and a live event cannot count the vote twice.

import type { Post, VoteKind } from '@hereabouts/shared';
import {
  useMutation,
  useMutationState,
  useQueryClient,
  type Mutation,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useMemberAction } from '../../context/MemberActionContext';
import { applyVote } from '../../helpers/post/applyVote';
import { hasErrorCode } from '../../helpers/errors/RequestError';
import { removePost, storePost } from '../../services/stores/postCache';
import { sendVote } from '../../services/api/posts';
import { usePrecisePosition } from '../area/usePrecisePosition';

interface PendingVote {
  kind: VoteKind;
  predictedPost: Post;
}

const VOTE_MUTATION_KEY = ['vote'];

/** By id, the expected result of the viewer's latest pending vote on each post. */
export function usePredictedPosts(): ReadonlyMap<string, Post> {
  const posts = useMutationState({
    filters: { mutationKey: VOTE_MUTATION_KEY, status: 'pending' },
    select: ({ state }: Mutation<Post | null, Error, PendingVote>) =>
      state.variables?.predictedPost,
  });
  return useMemo(
    () => new Map(posts.flatMap(post => (post ? [[post.id, post]] : []))),
    [posts]
  );
}

/** `post` as it will be once the viewer's pending vote, if any, is stored. */
export function usePredictedPost(post: Post): Post {
  return usePredictedPosts().get(post.id) ?? post;
}

export function useVote(onVoted?: (post: Post) => void) {
  const queryClient = useQueryClient();
  const { showError } = useFeedback();
  const { runAsMember } = useMemberAction();
  const readPosition = usePrecisePosition();

  const { mutate } = useMutation({
    mutationKey: VOTE_MUTATION_KEY,
    // One at a time, so that the last tap is also the last vote stored.
    scope: { id: 'vote' },
    async mutationFn({ kind, predictedPost }: PendingVote) {
      const position = await readPosition();
      return position && sendVote(predictedPost.id, { kind, ...position });
    },
    onSuccess(post) {
      if (!post) return;
      storePost(queryClient, post);
      onVoted?.(post);
    },
    onError(error, { predictedPost }) {
      showError(error);
      if (hasErrorCode(error, 'not_found', 'post_expired'))
        removePost(queryClient, predictedPost.id);
    },
  });

  return (post: Post, kind: VoteKind) =>
    runAsMember(() =>
      mutate({ kind, predictedPost: applyVote(post, kind, new Date()) })
    );
}
