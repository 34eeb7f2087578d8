// The Map tab: the posts of the search area on a map, under a sheet.

import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TopShade } from '../../components/common/TopShade';
import { MapFilters } from '../../components/map/MapFilters';
import { PostLayer } from '../../components/map/PostLayer';
import { RadiusOutline } from '../../components/map/RadiusOutline';
import { SearchAreaButton } from '../../components/map/SearchAreaButton';
import { MapSheet } from '../../components/map/sheet/MapSheet';
import { ThemedMap } from '../../components/map/ThemedMap';
import { UserDot } from '../../components/map/UserDot';
import { usePostMap } from '../../hooks/map/usePostMap';
import { useMeasuredHeight } from '../../hooks/useMeasuredHeight';

const ESTIMATED_FILTERS_HEIGHT = 150;
/** Below this uncovered map height, the button would cover the selected pin. */
const MIN_HEIGHT_FOR_SEARCH_BUTTON = 160;

export function MapScreen() {
  const windowHeight = useWindowDimensions().height;
  const [screenHeight, measureScreen] = useMeasuredHeight(windowHeight);
  const [filtersHeight, measureFilters] = useMeasuredHeight(
    ESTIMATED_FILTERS_HEIGHT
  );
  const [sheetHeight, setSheetHeight] = useState(0);
  const availableHeight = screenHeight - filtersHeight;
  const canShowSearchButton =
    availableHeight - sheetHeight >= MIN_HEIGHT_FOR_SEARCH_BUTTON;

  // Google's logo and the camera's center both stay inside the padding.
  const mapPadding = useMemo(
    () => ({ top: filtersHeight, right: 0, bottom: sheetHeight, left: 0 }),
    [filtersHeight, sheetHeight]
  );
  const map = usePostMap();

  return (
    <View testID="map-screen" onLayout={measureScreen} style={styles.screen}>
      <ThemedMap {...map.mapProps} testID="post-map" mapPadding={mapPadding}>
        <RadiusOutline />
        <UserDot />
        <PostLayer
          pins={map.pins}
          region={map.visibleRegion}
          selectedIds={map.selectedIds}
          onGroupPress={map.openGroup}
        />
      </ThemedMap>
      <TopShade color="background" opacity={0.9} height={filtersHeight} />
      <MapFilters onLayout={measureFilters} />
      {map.hasPannedAway && canShowSearchButton && (
        <SearchAreaButton onPress={map.searchVisibleArea} />
      )}
      <MapSheet
        map={map}
        availableHeight={availableHeight}
        onHeightChange={setSheetHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
