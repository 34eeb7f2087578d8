import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function PrivacyScreen() {
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
    </Screen>
  );
}
