import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function EditHandleScreen() {
  return (
    <Screen>
      <ScreenHeader title="EditHandle" />
    </Screen>
  );
}
