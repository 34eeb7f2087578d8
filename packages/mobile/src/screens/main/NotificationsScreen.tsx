// The Notifications screen. Lists notifications and area alerts, newest first.

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryList } from '../../components/common/QueryList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { useMemberAction } from '../../context/MemberActionContext';
import { useNotificationList } from '../../hooks/notifications/useNotifications';

export function NotificationsScreen() {
  const navigation = useNavigation();
  const { runAsMember } = useMemberAction();
  const { query, paging, notifications } = useNotificationList();

  return (
    <Screen>
      <ScreenHeader title="Notifications" />
      <QueryList
        query={query}
        paging={paging}
        items={notifications}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        keyExtractor={notification => notification.id}
        emptyState={
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            message="Safety alerts nearby, answers to your questions and posts from what you follow will show up here."
          >
            <Button
              label="Choose what to follow"
              size="small"
              onPress={() =>
                runAsMember(() => navigation.navigate('Following'))
              }
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
