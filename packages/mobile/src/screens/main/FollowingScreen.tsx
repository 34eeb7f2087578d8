import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function FollowingScreen() {
  return (
    <Screen>
      <ScreenHeader title="Following" />
    </Screen>
  );
}
