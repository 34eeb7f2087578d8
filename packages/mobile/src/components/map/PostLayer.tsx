// The posts on the map: pins, clusters and shaded circles.

import type { MapPin } from '@hereabouts/shared';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Region } from 'react-native-maps';
import { isStreetZoom } from '../../helpers/map/cameraRegions';
import {
  chooseMapFeatures,
  hasCompactMarkers,
} from '../../helpers/map/mapFeatures';
import { toPosition } from '../../helpers/map/mapRegion';
import type { PinGroup } from '../../helpers/map/pinGroups';
import { AreaCircle } from './AreaCircle';
import { GroupMarker } from './GroupMarker';
import type { CircleVariant } from './ShadedCircle';

interface PostLayerProps {
  pins: MapPin[];
  region: Region;
  selectedIds: ReadonlySet<string>;
  onGroupPress: (group: PinGroup) => void;
}

/** More circles than this are drawn lighter, because their fills add up. */
const MAX_REGULAR_CIRCLE_COUNT = 12;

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
  const { markers, circles, selectedGroup } = chooseMapFeatures(
    pins,
    viewport,
    selectedIds
  );

  function chooseVariant(area: PinGroup): CircleVariant {
    if (isStreetZoom(region)) return 'outline';
    return circles.length > MAX_REGULAR_CIRCLE_COUNT && area !== selectedGroup
      ? 'light'
      : 'regular';
  }

  return (
    <>
      {sortById(circles).map(area => (
        <AreaCircle
          key={getGroupId(area)}
          area={area}
          variant={chooseVariant(area)}
        />
      ))}
      {sortById(markers).map(group => (
        <GroupMarker
          key={getGroupId(group)}
          group={group}
          isSelected={group === selectedGroup}
          isCompact={hasCompactMarkers(viewport)}
          onPress={onGroupPress}
        />
      ))}
    </>
  );
});
