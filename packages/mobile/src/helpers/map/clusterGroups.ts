// Merges the markers that would overlap on screen.

import Supercluster from 'supercluster';
import { mergeGroups, type PinGroup } from './pinGroups';
import { getLatitudePerPoint, roundZoom, type Viewport } from './viewport';

/** A pin stands above its position; the other markers are centred on theirs. */
const PIN_HEAD_OFFSET_POINTS = 28;

function getMarkerCenter({ kind, position }: PinGroup, viewport: Viewport) {
  const { lat, lng } = position;
  const offsetPoints = kind === 'pin' ? PIN_HEAD_OFFSET_POINTS : 0;
  return [lng, lat + offsetPoints * getLatitudePerPoint(viewport, lat)];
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
    groups.map(group => ({
      type: 'Feature',
      properties: { group },
      geometry: {
        type: 'Point',
        coordinates: getMarkerCenter(group, viewport),
      },
    }))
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
