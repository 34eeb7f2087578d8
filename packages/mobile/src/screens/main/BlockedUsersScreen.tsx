import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function BlockedUsersScreen() {
  return (
    <Screen>
      <ScreenHeader title="BlockedUsers" />
    </Screen>
  );
}
