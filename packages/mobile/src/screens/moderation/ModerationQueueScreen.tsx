import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function ModerationQueueScreen() {
  return (
    <Screen>
      <ScreenHeader title="ModerationQueue" />
    </Screen>
  );
}
