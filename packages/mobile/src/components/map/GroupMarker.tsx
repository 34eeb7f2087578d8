// The marker of a pin, an area or a cluster. Memoised by content, so that a change
// to one post renders one marker.

import { memo } from 'react';
import { describeGroup } from '../../helpers/describePins';
import { toLatLng } from '../../helpers/mapRegion';
import { areGroupsEqual, type PinGroup } from '../../helpers/pinGroups';
import { AreaLabel } from './AreaLabel';
import { ClusterRing } from './ClusterRing';
import { PostPin } from './PostPin';
import { CENTER_ANCHOR, ViewMarker } from './ViewMarker';

interface GroupMarkerProps {
  group: PinGroup;
  isSelected: boolean;
  /** Whether an area's label takes two rows. */
  isStacked: boolean;
  onPress: (group: PinGroup) => void;
}

const SELECTED_SCALE = 1.3;
const Z_INDEXES = { cluster: 1, area: 2, pin: 3, selected: 4 };

export const GroupMarker = memo(
  function GroupMarker({
    group,
    isSelected,
    isStacked,
    onPress,
  }: GroupMarkerProps) {
    const { kind, position, pins } = group;
    const [{ id, category, state }] = pins;
    const description = describeGroup(group);
    const scale = isSelected ? SELECTED_SCALE : 1;

    return (
      <ViewMarker
        // The description names every count and trust state that is drawn.
        key={`${description} ${scale} ${String(isStacked)}`}
        testID={`map-${kind}-${id}`}
        accessibilityRole="button"
        accessibilityLabel={description}
        coordinate={toLatLng(position)}
        anchor={kind === 'pin' ? undefined : CENTER_ANCHOR}
        zIndex={Z_INDEXES[isSelected ? 'selected' : kind]}
        onPress={() => onPress(group)}
      >
        {kind === 'pin' && (
          <PostPin category={category} state={state} scale={scale} />
        )}
        {kind === 'area' && (
          <AreaLabel
            area={group}
            isSelected={isSelected}
            isStacked={isStacked}
          />
        )}
        {kind === 'cluster' && <ClusterRing pins={pins} scale={scale} />}
      </ViewMarker>
    );
  },
  (previous, next) =>
    previous.isSelected === next.isSelected &&
    previous.isStacked === next.isStacked &&
    previous.onPress === next.onPress &&
    areGroupsEqual(previous.group, next.group)
);
