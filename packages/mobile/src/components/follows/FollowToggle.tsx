// A button that follows a target, or unfollows it once it is followed.

import type { FollowTarget } from '@hereabouts/shared';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useMemberAction } from '../../context/MemberActionContext';
import { useFollowMutations } from '../../hooks/follows/useFollows';
import { RADII } from '../../theme/metrics';
import { Button } from '../common/Button';

interface FollowToggleProps {
  target: FollowTarget;
  /** The target's name, for screen readers. */
  name: string;
  /** Undefined while the target is not followed. */
  followId: string | undefined;
  icon?: LucideIcon;
}

export function FollowToggle({
  target,
  name,
  followId,
  icon,
}: FollowToggleProps) {
  const { runAsMember } = useMemberAction();
  const { follow, unfollow } = useFollowMutations();

  function toggleFollow() {
    if (followId) unfollow.mutate(followId);
    else follow.mutate(target);
  }

  return (
    <Button
      label={followId ? 'Following' : 'Follow'}
      accessibilityLabel={`${followId ? 'Unfollow' : 'Follow'} ${name}`}
      icon={icon}
      variant={followId ? 'neutral' : 'secondary'}
      size="small"
      isLoading={follow.isPending || unfollow.isPending}
      onPress={() => runAsMember(toggleFollow)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 104, borderRadius: RADII.pill },
});
