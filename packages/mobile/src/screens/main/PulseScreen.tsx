import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function PulseScreen() {
  return (
    <Screen>
      <ScreenHeader title="Pulse" />
    </Screen>
  );
}
