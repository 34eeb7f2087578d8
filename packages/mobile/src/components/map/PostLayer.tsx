// The posts on the map: pins, clusters and shaded circles.

import { SENSITIVE_AREA_RADIUS_M, type MapPin } from '@hereabouts/shared';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Region } from 'react-native-maps';
import { chooseMapFeatures } from '../../helpers/map/mapFeatures';
import { toPosition } from '../../helpers/map/mapRegion';
import type { PinGroup } from '../../helpers/map/pinGroups';
import { convertToPoints } from '../../helpers/map/viewport';
import { AreaCircle } from './AreaCircle';
import { GroupMarker } from './GroupMarker';

interface PostLayerProps {
  pins: MapPin[];
  region: Region;
  selectedIds: ReadonlySet<string>;
  onGroupPress: (group: PinGroup) => void;
}

const WIDE_LABEL_POINTS = 160;

const getGroupId = (group: PinGroup) => group.pins[0].id;

/** The native map removes and adds again every child that React reorders. */
function sortById(groups: PinGroup[]): PinGroup[] {
  return [...groups].sort((first, second) =>
    getGroupId(first) < getGroupId(second) ? -1 : 1
  );
}

export const PostLayer = memo(function PostLayer({
  pins,
  region,
  selectedIds,
  onGroupPress,
}: PostLayerProps) {
  const { width, height } = useWindowDimensions();
  const { longitudeDelta } = region;
  const viewport = {
    center: toPosition(region),
    longitudeDelta,
    width,
    height,
  };
  const isZoomedOut =
    convertToPoints(2 * SENSITIVE_AREA_RADIUS_M, viewport) < WIDE_LABEL_POINTS;
  const { markers, circles, selectedGroup } = chooseMapFeatures(
    pins,
    viewport,
    selectedIds
  );

  return (
    <>
      {sortById(circles).map(area => (
        <AreaCircle key={getGroupId(area)} area={area} />
      ))}
      {sortById(markers).map(group => (
        <GroupMarker
          key={getGroupId(group)}
          group={group}
          isSelected={group === selectedGroup}
          isCompact={isZoomedOut}
          onPress={onGroupPress}
        />
      ))}
    </>
  );
});
