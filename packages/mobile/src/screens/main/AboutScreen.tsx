import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function AboutScreen() {
  return (
    <Screen>
      <ScreenHeader title="About" />
    </Screen>
  );
}
