import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function CityScreen() {
  return (
    <Screen>
      <ScreenHeader title="City" />
    </Screen>
  );
}
