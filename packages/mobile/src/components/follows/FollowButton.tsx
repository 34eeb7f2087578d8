// Follows or unfollows a person.

import type { Author } from '@hereabouts/shared';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useFollows } from '../../hooks/follows/useFollows';
import { FollowToggle } from './FollowToggle';

export function FollowButton({ author }: { author: Author }) {
  const storedFollow = useFollows().data?.find(
    item => item.target_type === 'person' && item.person_id === author.id
  );

  return (
    <FollowToggle
      target={{ target_type: 'person', person_id: author.id }}
      name={`@${author.handle}`}
      followId={storedFollow?.id}
      icon={storedFollow ? UserCheck : UserPlus}
    />
  );
}
