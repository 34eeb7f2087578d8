// The user's notifications, newest first. Opening the screen marks them read.

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { AccountScreen } from '../../components/common/AccountScreen';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryList } from '../../components/common/QueryList';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { useNotificationList } from '../../hooks/notifications/useNotifications';

export function NotificationsScreen() {
  const navigation = useNavigation();
  const { query, notifications } = useNotificationList();

  return (
    <AccountScreen title="Notifications">
      <QueryList
        query={query}
        paging={query}
        items={notifications}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        keyExtractor={notification => notification.id}
        emptyState={
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            message="Answers to your questions and posts from what you follow will show up here."
          >
            <Button
              label="Choose what to follow"
              size="small"
              onPress={() => navigation.navigate('Following')}
            />
          </EmptyState>
        }
      />
    </AccountScreen>
  );
}
