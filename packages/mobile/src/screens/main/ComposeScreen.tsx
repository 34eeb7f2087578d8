import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function ComposeScreen() {
  return (
    <Screen>
      <ScreenHeader title="Compose" />
    </Screen>
  );
}
