// Whether the user follows a topic or a person, and the action that changes it.

import type { Follow, FollowTarget } from '@hereabouts/shared';
import { useMemberAction } from '../../context/MemberActionContext';
import { useFollowMutations, useFollows } from './useFollows';

type ToggleTarget = Exclude<FollowTarget, { target_type: 'place' }>;

function matchesTarget(follow: Follow, target: ToggleTarget): boolean {
  return target.target_type === 'topic'
    ? follow.target_type === 'topic' && follow.topic === target.topic
    : follow.target_type === 'person' && follow.person_id === target.person_id;
}

export function useFollowToggle(target: ToggleTarget) {
  const { runAsMember } = useMemberAction();
  const { follow, unfollow } = useFollowMutations();
  const storedFollow = useFollows().data?.find(item =>
    matchesTarget(item, target)
  );

  function toggleFollow() {
    if (storedFollow) unfollow.mutate(storedFollow.id);
    else follow.mutate(target);
  }

  return {
    isFollowed: storedFollow !== undefined,
    isPending: follow.isPending || unfollow.isPending,
    toggleFollow: () => runAsMember(toggleFollow),
  };
}
