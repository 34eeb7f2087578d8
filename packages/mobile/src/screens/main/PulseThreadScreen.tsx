import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function PulseThreadScreen() {
  return (
    <Screen>
      <ScreenHeader title="PulseThread" />
    </Screen>
  );
}
