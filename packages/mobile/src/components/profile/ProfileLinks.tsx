// Profile's links to Notifications, Following and the moderation queue.

import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { summarizeFollows } from '../../helpers/follows/describeFollows';
import { useFollows } from '../../hooks/follows/useFollows';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { ModerationLink } from '../moderation/ModerationLink';
import { NotificationsLink } from '../notifications/NotificationsLink';

export function ProfileLinks({ isModerator }: { isModerator: boolean }) {
  const navigation = useNavigation();
  const follows = useFollows().data ?? [];

  return (
    <RowGroup>
      <NotificationsLink />
      <LinkRow
        icon={Star}
        tone="warning"
        title="Following"
        subtitle={summarizeFollows(follows) || 'Topics, places and people'}
        onPress={() => navigation.navigate('Following')}
      />
      {isModerator && <ModerationLink />}
    </RowGroup>
  );
}
