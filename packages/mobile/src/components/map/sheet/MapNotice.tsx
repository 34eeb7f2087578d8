// The map's highest-priority notice, if any. Showing only one limits the sheet's height.

import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet, View } from 'react-native';
import { useLocation } from '../../../context/LocationContext';
import type { PostMap } from '../../../hooks/map/usePostMap';
import { useIsOnline } from '../../../context/useAppStatus';
import { SPACING } from '../../../theme/metrics';
import { LocationNotice } from '../../area/LocationNotice';
import { Notice } from '../../common/Notice';
import { StaleDataNotice } from '../../common/StaleDataNotice';

export function MapNotice({ map }: { map: PostMap }) {
  const { failure } = useLocation();
  const isOnline = useIsOnline();
  const { query, savedAtMs } = map;

  function chooseNotice() {
    if (!query.data && map.areaPins.length === 0) return null;
    if (!isOnline || query.isError || savedAtMs !== null)
      return <StaleDataNotice query={query} savedAtMs={savedAtMs} />;
    if (map.selectedIds.size > 0) return null;
    if (failure && map.hasTriedLocating) return <LocationNotice />;
    if (!map.isTruncated) return null;
    return (
      <Notice
        icon={Layers}
        tone="primary"
        message="Filter or move the map to see more."
      />
    );
  }

  const notice = chooseNotice();
  return notice && <View style={styles.container}>{notice}</View>;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
