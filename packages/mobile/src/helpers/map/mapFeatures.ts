// Chooses the markers and circles to mount for a viewport. A marker is a native
// view with a bitmap, so their number is bounded. Every sensitive cell in view has
// a circle and never joins a cluster, which would show its posts at a point.

import {
  offsetPosition,
  SENSITIVE_AREA_RADIUS_M,
  type MapPin,
  type Position,
} from '@hereabouts/shared';
import { clusterGroups, getMarkerCenter } from './clusterGroups';
import { groupPins, mergeGroups, type PinGroup } from './pinGroups';
import {
  convertToPoints,
  isInViewport,
  projectPosition,
  type Viewport,
} from './viewport';

interface MapFeatures {
  /** Pins, clusters and the labels of circles. Includes `selectedGroup`. */
  markers: PinGroup[];
  circles: PinGroup[];
  selectedGroup: PinGroup | null;
}

export const MAX_MARKER_COUNT = 100;
/** Excludes the user's dot and the selected marker. */
const MAX_UNSELECTED_COUNT = MAX_MARKER_COUNT - 2;
const CLUSTER_RADIUS_POINTS = 36;
/** On a smaller circle, a label would cover it and look like a point marker. */
const MIN_LABELED_DIAMETER_POINTS = 54;
/** On a larger circle, the label is a single line and about twice as wide. */
const WIDE_LABEL_DIAMETER_POINTS = 160;
/** The minimum distance between the centers of a label and any other marker. */
const LABEL_SPACING_POINTS = 44;
/** Where a label is tried when a marker covers the center of its circle. */
const LABEL_OFFSET_M = 0.55 * SENSITIVE_AREA_RADIUS_M;
const LABEL_BEARINGS = [180, 0, 90, 270, 135, 225, 45, 315];
/** Features this far off screen are ready when the user pans. */
const OVERSCAN_POINTS = 400;
/** Posts farther off screen are too far from any mounted cluster to join it. */
const CLUSTERED_MARGIN_POINTS = OVERSCAN_POINTS + 200;

function measureCircleDiameter(viewport: Viewport): number {
  return convertToPoints(2 * SENSITIVE_AREA_RADIUS_M, viewport);
}

export function hasCompactMarkers(viewport: Viewport): boolean {
  return measureCircleDiameter(viewport) < WIDE_LABEL_DIAMETER_POINTS;
}

function filterInViewport(
  groups: PinGroup[],
  viewport: Viewport,
  marginPoints: number
): PinGroup[] {
  return groups.filter(({ position }) =>
    isInViewport(position, viewport, marginPoints)
  );
}

/** Over the limit, it first drops the overscan and then widens the clusters. */
function choosePinMarkers(
  groups: PinGroup[],
  viewport: Viewport,
  radius = CLUSTER_RADIUS_POINTS
): PinGroup[] {
  const clusters = clusterGroups(groups, viewport, radius);
  return (
    [OVERSCAN_POINTS, radius / 2]
      .map(margin => filterInViewport(clusters, viewport, margin))
      .find(markers => markers.length <= MAX_UNSELECTED_COUNT) ??
    choosePinMarkers(groups, viewport, radius * Math.SQRT2)
  );
}

/** Those of `areas` whose label fits between `markers`, each with its `labelPosition`. */
function chooseLabels(
  areas: PinGroup[],
  markers: PinGroup[],
  viewport: Viewport
): PinGroup[] {
  if (measureCircleDiameter(viewport) < MIN_LABELED_DIAMETER_POINTS) return [];

  const widthFactor = hasCompactMarkers(viewport) ? 1 : 2;
  const occupiedPoints = markers.map(marker =>
    projectPosition(getMarkerCenter(marker, viewport), viewport)
  );
  function isUnoccupied(position: Position): boolean {
    const { x, y } = projectPosition(position, viewport);
    return occupiedPoints.every(
      point =>
        Math.hypot((point.x - x) / widthFactor, point.y - y) >=
        LABEL_SPACING_POINTS
    );
  }

  const labels: PinGroup[] = [];
  for (const area of filterInViewport(areas, viewport, LABEL_SPACING_POINTS)) {
    if (occupiedPoints.length >= MAX_UNSELECTED_COUNT) break;
    const labelPosition = [
      area.position,
      ...LABEL_BEARINGS.map(bearing =>
        offsetPosition(area.position, LABEL_OFFSET_M, bearing)
      ),
    ].find(isUnoccupied);
    if (!labelPosition) continue;
    labels.push({ ...area, labelPosition });
    occupiedPoints.push(projectPosition(labelPosition, viewport));
  }
  return labels;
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

  const circles = filterInViewport(
    groups.filter(group => group.kind === 'area'),
    viewport,
    measureCircleDiameter(viewport) / 2 + OVERSCAN_POINTS
  );
  const pinMarkers = choosePinMarkers(
    filterInViewport(
      groups.filter(group => group.kind === 'pin' && !isSelected(group)),
      viewport,
      CLUSTERED_MARGIN_POINTS
    ),
    viewport
  );
  const markers = selectedGroup ? [...pinMarkers, selectedGroup] : pinMarkers;
  const labels = chooseLabels(
    circles.filter(area => area !== selectedGroup),
    markers,
    viewport
  );

  return { markers: [...markers, ...labels], circles, selectedGroup };
}
