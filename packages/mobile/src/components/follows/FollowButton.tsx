// Follows or unfollows a person.

import type { Author } from '@hereabouts/shared';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';
import { useMemberAction } from '../../context/MemberActionContext';
import { useFollowMutations, useFollows } from '../../hooks/follows/useFollows';
import { RADII } from '../../theme/metrics';
import { Button } from '../common/Button';

export function FollowButton({ author }: { author: Author }) {
  const { runAsMember } = useMemberAction();
  const { follow, unfollow } = useFollowMutations();
  const storedFollow = useFollows().data?.find(
    item => item.target_type === 'person' && item.person_id === author.id
  );

  function toggleFollow() {
    if (storedFollow) unfollow.mutate(storedFollow.id);
    else follow.mutate({ target_type: 'person', person_id: author.id });
  }

  return (
    <Button
      label={storedFollow ? 'Following' : 'Follow'}
      accessibilityLabel={`${storedFollow ? 'Unfollow' : 'Follow'} @${author.handle}`}
      icon={storedFollow ? UserCheck : UserPlus}
      variant={storedFollow ? 'neutral' : 'secondary'}
      size="small"
      isLoading={follow.isPending || unfollow.isPending}
      onPress={() => runAsMember(toggleFollow)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill },
});
