import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function MapScreen() {
  return (
    <Screen>
      <ScreenHeader title="Map" />
    </Screen>
  );
}
