import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function AskScreen() {
  return (
    <Screen>
      <ScreenHeader title="Ask" />
    </Screen>
  );
}
