// The entries from Profile to Notifications, Following and the moderation queue.

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Star from 'lucide-react-native/icons/star';
import { summarizeFollows } from '../../helpers/follows/describeFollows';
import { formatBadgeCount } from '../../helpers/format/formatBadgeCount';
import { useFollows } from '../../hooks/follows/useFollows';
import { useUnreadCount } from '../../hooks/notifications/useNotifications';
import { Badge } from '../common/Badge';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { ModerationLink } from '../moderation/ModerationLink';

export function ProfileLinks({ isModerator }: { isModerator: boolean }) {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const follows = useFollows().data ?? [];

  return (
    <RowGroup>
      <LinkRow
        icon={Bell}
        title="Notifications"
        badge={
          unreadCount > 0 && (
            <Badge
              label={`${formatBadgeCount(unreadCount)} new`}
              tone="disputed"
            />
          )
        }
        onPress={() => navigation.navigate('Notifications')}
      />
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
