// Follows or unfollows a person.

import type { Author } from '@hereabouts/shared';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';
import { useFollowToggle } from '../../hooks/follows/useFollowToggle';
import { RADII } from '../../theme/metrics';
import { Button } from '../common/Button';

export function FollowButton({ author }: { author: Author }) {
  const { isFollowed, isPending, toggleFollow } = useFollowToggle({
    target_type: 'person',
    person_id: author.id,
  });

  return (
    <Button
      label={isFollowed ? 'Following' : 'Follow'}
      accessibilityLabel={`${isFollowed ? 'Unfollow' : 'Follow'} @${author.handle}`}
      icon={isFollowed ? UserCheck : UserPlus}
      variant={isFollowed ? 'neutral' : 'secondary'}
      size="small"
      isLoading={isPending}
      onPress={toggleFollow}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill },
});
