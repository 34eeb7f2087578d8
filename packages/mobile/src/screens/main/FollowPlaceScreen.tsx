import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function FollowPlaceScreen() {
  return (
    <Screen>
      <ScreenHeader title="FollowPlace" />
    </Screen>
  );
}
