// The marker of a pin, an area or a cluster. Memoized by content, so that a change
// to one post renders one marker.

import { memo } from 'react';
import { describeGroup } from '../../helpers/map/describePins';
import { toLatLng } from '../../helpers/map/mapRegion';
import {
  arePinsEqual,
  getPrimaryPin,
  type PinGroup,
} from '../../helpers/map/pinGroups';
import { AreaLabel } from './AreaLabel';
import { ClusterRing } from './ClusterRing';
import { PostPin } from './PostPin';
import { CENTER_ANCHOR, ViewMarker } from './ViewMarker';

interface GroupMarkerProps {
  group: PinGroup;
  isSelected: boolean;
  /** For a zoomed-out map: a smaller marker, and a label that fits its circle. */
  isCompact: boolean;
  onPress: (group: PinGroup) => void;
}

const SELECTED_SCALE = 1.3;
const COMPACT_SCALE = 0.88;
const Z_INDEXES_PER_DEGREE = 10_000;
const SELECTED_Z_INDEX = 180 * Z_INDEXES_PER_DEGREE;

/** A marker covers those north of it, so that the badge on its top stays visible. */
function calculateZIndex(lat: number): number {
  return Math.round((90 - lat) * Z_INDEXES_PER_DEGREE);
}

export const GroupMarker = memo(
  function GroupMarker({
    group,
    isSelected,
    isCompact,
    onPress,
  }: GroupMarkerProps) {
    const { kind, pins } = group;
    const position = group.labelPosition ?? group.position;
    const { category, state } = getPrimaryPin(group);
    const description = describeGroup(group);
    const unselectedScale = isCompact ? COMPACT_SCALE : 1;
    const scale = isSelected ? SELECTED_SCALE : unselectedScale;

    return (
      <ViewMarker
        // The description contains every count and trust state that is drawn.
        key={`${description} ${category} ${scale} ${String(isCompact)}`}
        testID={`map-${kind}-${pins[0].id}`}
        accessibilityRole="button"
        accessibilityLabel={description}
        coordinate={toLatLng(position)}
        anchor={kind === 'pin' ? undefined : CENTER_ANCHOR}
        zIndex={isSelected ? SELECTED_Z_INDEX : calculateZIndex(position.lat)}
        onPress={() => onPress(group)}
      >
        {kind === 'pin' && (
          <PostPin category={category} state={state} scale={scale} />
        )}
        {kind === 'area' && (
          <AreaLabel
            area={group}
            isSelected={isSelected}
            isCompact={isCompact}
          />
        )}
        {kind === 'cluster' && <ClusterRing cluster={group} scale={scale} />}
      </ViewMarker>
    );
  },
  (previous, next) =>
    previous.isSelected === next.isSelected &&
    previous.isCompact === next.isCompact &&
    previous.onPress === next.onPress &&
    previous.group.labelPosition?.lat === next.group.labelPosition?.lat &&
    previous.group.labelPosition?.lng === next.group.labelPosition?.lng &&
    arePinsEqual(previous.group.pins, next.group.pins)
);
