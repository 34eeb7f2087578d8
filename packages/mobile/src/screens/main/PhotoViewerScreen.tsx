import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function PhotoViewerScreen() {
  return (
    <Screen>
      <ScreenHeader title="PhotoViewer" />
    </Screen>
  );
}
