import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function DeleteAccountScreen() {
  return (
    <Screen>
      <ScreenHeader title="DeleteAccount" />
    </Screen>
  );
}
