import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function PostDetailScreen() {
  return (
    <Screen>
      <ScreenHeader title="PostDetail" />
    </Screen>
  );
}
