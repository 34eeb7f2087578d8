// Chooses the markers and circles to mount for a viewport. Each is a native
// view, so their number is bounded whatever the number of posts.

import { SENSITIVE_AREA_RADIUS_M, type MapPin } from '@hereabouts/shared';
import { clusterGroups } from './clusterGroups';
import { groupPins, mergeGroups, type PinGroup } from './pinGroups';
import { convertToPoints, isInViewport, type Viewport } from './viewport';

interface MapFeatures {
  /** Includes `selectedGroup`. */
  markers: PinGroup[];
  circles: PinGroup[];
  selectedGroup: PinGroup | null;
}

export const MAX_FEATURE_COUNT = 100;
/** The radius outline and the user's dot. */
export const FIXED_FEATURE_COUNT = 2;
const MAX_UNLABELLED_CIRCLES = 3;
const CLUSTER_RADIUS_POINTS = 36;
/** Markers this far off screen are ready when the user pans. */
const OVERSCAN_POINTS = 400;
/** Posts farther off screen are too far from any mounted cluster to join it. */
const CLUSTERED_MARGIN_POINTS = OVERSCAN_POINTS + 200;

const isArea = (group: PinGroup) => group.kind === 'area';

function isWithinLimit(markers: PinGroup[]): boolean {
  const circleCount = markers.filter(isArea).length + MAX_UNLABELLED_CIRCLES;
  return (
    markers.length + circleCount + FIXED_FEATURE_COUNT <= MAX_FEATURE_COUNT
  );
}

/** Over the limit, it first drops the overscan and then widens the clusters. */
function chooseMarkers(
  groups: PinGroup[],
  fixedMarkers: PinGroup[],
  viewport: Viewport,
  radius = CLUSTER_RADIUS_POINTS
): PinGroup[] {
  const clusters = clusterGroups(groups, viewport, radius);
  const candidates = [OVERSCAN_POINTS, radius / 2].map(margin => [
    ...clusters.filter(({ position }) =>
      isInViewport(position, viewport, margin)
    ),
    ...fixedMarkers,
  ]);
  return (
    candidates.find(isWithinLimit) ??
    chooseMarkers(groups, fixedMarkers, viewport, radius * Math.SQRT2)
  );
}

/** The posts in `selectedIds` get a marker of their own at every zoom. */
export function chooseMapFeatures(
  pins: MapPin[],
  viewport: Viewport,
  selectedIds: ReadonlySet<string> = new Set()
): MapFeatures {
  const groups = groupPins(pins);
  const isSelected = (group: PinGroup) =>
    group.pins.some(pin => selectedIds.has(pin.id));
  const selectedGroup = mergeGroups(groups.filter(isSelected));
  const markers = chooseMarkers(
    groups.filter(
      group =>
        !isSelected(group) &&
        isInViewport(group.position, viewport, CLUSTERED_MARGIN_POINTS)
    ),
    selectedGroup ? [selectedGroup] : [],
    viewport
  );

  // An area whose label is off screen or in a cluster keeps its circle, unless
  // there are so many that they would seem to belong to other markers.
  const circleRadius = convertToPoints(SENSITIVE_AREA_RADIUS_M, viewport);
  const unlabelledAreas = groups.filter(
    group =>
      isArea(group) &&
      isInViewport(group.position, viewport, circleRadius) &&
      !markers.includes(group)
  );
  const circles = markers.filter(isArea);
  if (unlabelledAreas.length <= MAX_UNLABELLED_CIRCLES)
    circles.push(...unlabelledAreas);

  return { markers, circles, selectedGroup };
}
