// Voting. A pending vote is kept beside the cached post, not in it, so that a
// refusal needs no rollback and a live event cannot count the vote twice.

import type { Post, VoteKind } from '@hereabouts/shared';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { useFeedback } from '../../context/FeedbackContext';
import { useMemberAction } from '../../context/MemberActionContext';
import { applyVote } from '../../helpers/applyVote';
import { hasErrorCode } from '../../helpers/RequestError';
import { removePost, storePost } from '../../services/postCache';
import { sendVote } from '../../services/posts';
import { QUERY_KEYS } from '../../services/queryKeys';
import { useOnSitePosition } from '../area/useOnSitePosition';

interface PendingVote {
  /** Tells quick successive votes on one post apart. */
  id: string;
  kind: VoteKind;
  predictedPost: Post;
}

function getPendingVoteKey(postId: string) {
  return [QUERY_KEYS.pendingVote, postId];
}

/** `post` as it will be once the viewer's pending vote, if any, is stored. */
export function usePredictedPost(post: Post): Post {
  const { data: pendingVote } = useQuery<PendingVote | null>({
    queryKey: getPendingVoteKey(post.id),
    queryFn: skipToken,
  });
  return pendingVote?.predictedPost ?? post;
}

export function useVote(onVoted?: (post: Post) => void) {
  const queryClient = useQueryClient();
  const { showError } = useFeedback();
  const { runAsMember } = useMemberAction();
  const readOnSitePosition = useOnSitePosition();

  const { mutate } = useMutation({
    // One at a time, so that the last tap is also the last vote stored.
    scope: { id: 'vote' },
    async mutationFn({ kind, predictedPost }: PendingVote) {
      const position = await readOnSitePosition();
      return position && sendVote(predictedPost.id, { kind, ...position });
    },
    onMutate(vote) {
      queryClient.setQueryData(getPendingVoteKey(vote.predictedPost.id), vote);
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
    onSettled(_post, _error, vote) {
      queryClient.setQueryData<PendingVote | null>(
        getPendingVoteKey(vote.predictedPost.id),
        latestVote => (latestVote?.id === vote.id ? null : latestVote)
      );
    },
  });

  return (post: Post, kind: VoteKind) =>
    runAsMember(() =>
      mutate({
        id: createUuid(),
        kind,
        predictedPost: applyVote(post, kind, new Date()),
      })
    );
}
