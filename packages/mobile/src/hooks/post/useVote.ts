// Hooks that send a vote and read the pending one. Only the server's response
// updates the post; a pending vote is mutation state.

import type { Position, Post, VoteKind } from '@hereabouts/shared';
import {
  useMutation,
  useMutationState,
  type Mutation,
} from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { useMemberAction } from '../../context/MemberActionContext';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { describeError } from '../../helpers/errors/describeError';
import { hasErrorCode } from '../../helpers/errors/RequestError';
import { describeVoteRange } from '../../helpers/post/describeTrust';
import { reloadPost } from '../../services/stores/postQueries';
import { submitVote } from '../../services/stores/viewerVotes';
import { usePrecisePosition } from '../area/usePrecisePosition';

interface Vote {
  post: Post;
  kind: VoteKind;
  /** Starts at the tap, so that the position timeouts of queued votes overlap. */
  positionRead: Promise<Position | null>;
}

const VOTE_MUTATION_KEY = ['vote'];

/** The kind of the viewer's latest vote on `postId` that has no response yet. */
export function usePendingVote(postId: string): VoteKind | null {
  // Filtered afterwards: useMutationState ignores a change of its options, and a
  // recycled card changes `postId`.
  const votes = useMutationState({
    filters: { mutationKey: VOTE_MUTATION_KEY, status: 'pending' },
    select: ({ state }: Mutation<unknown, Error, Vote>) => state.variables,
  });
  return votes.filter(vote => vote?.post.id === postId).at(-1)?.kind ?? null;
}

export function useVote(onVoted?: (post: Post) => void) {
  const { showError, showToast, showWarning } = useFeedback();
  const { runAsMember } = useMemberAction();
  const { updateCenter } = useSearchArea();
  const readPosition = usePrecisePosition();
  const distanceFormat = useDistanceFormat();

  async function castVote({ post, kind }: Vote, position: Position) {
    try {
      const storedPost = await submitVote(post.id, { kind, ...position });
      if (
        post.viewer_vote === kind &&
        storedPost.viewer_voted_at === post.viewer_voted_at
      )
        showToast('Your vote is counted. Tap the other button to change it.');
      onVoted?.(storedPost);
    } catch (error) {
      if (hasErrorCode(error, 'vote_distance_exceeded')) {
        // The card's distance must equal the warning's, which is from the latest fix.
        updateCenter({ isMoving: true });
        showWarning(
          describeError(error),
          describeVoteRange(post, position, distanceFormat)
        );
      } else {
        showError(error);
        // The post may have expired, or the vote was stored and its response lost.
        reloadPost(post.id);
      }
    }
  }

  const { mutate } = useMutation({
    mutationKey: VOTE_MUTATION_KEY,
    // Serializes the mutations, so that the server stores votes in tap order.
    scope: { id: 'vote' },
    async mutationFn(vote: Vote) {
      const position = await vote.positionRead;
      if (position) await castVote(vote, position);
    },
  });

  return (post: Post, kind: VoteKind) =>
    runAsMember(() => mutate({ post, kind, positionRead: readPosition() }));
}
