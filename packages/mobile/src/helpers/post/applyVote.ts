// Predicts a post after the viewer's vote, for display until the server answers.

import {
  calculateTrustScore,
  calculateTrustState,
  type Post,
  type VoteKind,
} from '@hereabouts/shared';

export function applyVote(post: Post, kind: VoteKind, now: Date): Post {
  const getCountChange = (countedKind: VoteKind) =>
    Number(kind === countedKind) - Number(post.viewer_vote === countedKind);
  const counts = {
    confirm_count: post.confirm_count + getCountChange('confirm'),
    dispute_count: post.dispute_count + getCountChange('dispute'),
  };

  return {
    ...post,
    ...counts,
    trust_score: calculateTrustScore(counts),
    state: calculateTrustState(counts),
    last_confirmed_at:
      kind === 'confirm' ? now.toISOString() : post.last_confirmed_at,
    viewer_vote: kind,
  };
}
