import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function NotificationsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Notifications" />
    </Screen>
  );
}
