import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function GuidelinesScreen() {
  return (
    <Screen>
      <ScreenHeader title="Guidelines" />
    </Screen>
  );
}
