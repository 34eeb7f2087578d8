import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function ProfileScreen() {
  return (
    <Screen>
      <ScreenHeader title="Profile" />
    </Screen>
  );
}
