// Merges the markers that would overlap on screen.

import type { Position } from '@hereabouts/shared';
import Supercluster from 'supercluster';
import { mergeGroups, type PinGroup } from './pinGroups';
import { getLatitudePerPoint, roundZoom, type Viewport } from './viewport';

/** A pin stands above its position; the other markers are centered on theirs. */
const PIN_HEAD_OFFSET_POINTS = 28;

export function getMarkerCenter(
  { kind, position }: PinGroup,
  viewport: Viewport
): Position {
  const { lat, lng } = position;
  const offsetPoints = kind === 'pin' ? PIN_HEAD_OFFSET_POINTS : 0;
  return { lat: lat + offsetPoints * getLatitudePerPoint(viewport, lat), lng };
}

/**
 * Builds a single level whose tile is as wide as the world on screen. With whole
 * zoom levels, markers up to twice `radius` apart would merge.
 */
function mergeNeighbors(
  groups: PinGroup[],
  viewport: Viewport,
  radius: number
): PinGroup[] {
  const index = new Supercluster<{ group: PinGroup }, object>({
    maxZoom: 0,
    extent: (viewport.width * 360) / viewport.longitudeDelta,
    radius,
  }).load(
    groups.map(group => {
      const { lat, lng } = getMarkerCenter(group, viewport);
      return {
        type: 'Feature',
        properties: { group },
        geometry: { type: 'Point', coordinates: [lng, lat] },
      };
    })
  );

  return index
    .getClusters([-180, -90, 180, 90], 0)
    .flatMap(({ properties }) => {
      if ('group' in properties) return properties.group;
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      return mergeGroups(leaves.map(leaf => leaf.properties.group)) ?? [];
    });
}

/** `radius` is in points. */
export function clusterGroups(
  groups: PinGroup[],
  viewport: Viewport,
  radius: number
): PinGroup[] {
  const roundedViewport = roundZoom(viewport);
  const clusters = mergeNeighbors(groups, roundedViewport, radius);
  // A cluster lies at the mean of its posts, which can be under another marker.
  return mergeNeighbors(clusters, roundedViewport, radius);
}
