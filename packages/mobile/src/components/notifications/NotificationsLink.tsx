// The row that opens Notifications, with the unread count.

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { formatBadgeCount } from '../../helpers/format/formatBadgeCount';
import { useUnreadCount } from '../../hooks/notifications/useNotifications';
import { Badge } from '../common/Badge';
import { LinkRow } from '../common/LinkRow';

export function NotificationsLink() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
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
  );
}
