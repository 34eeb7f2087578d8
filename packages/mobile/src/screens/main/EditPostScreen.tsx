import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function EditPostScreen() {
  return (
    <Screen>
      <ScreenHeader title="EditPost" />
    </Screen>
  );
}
