// Distances on the sphere, which is also what PostGIS's <-> operator measures.

import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { SENSITIVE_AREA_RADIUS_M, VOTE_RADIUS_M } from '../limits';
import type { Position } from '../schemas/position';
import type { Post } from '../schemas/posts';

const SENSITIVE_DISTANCE_STEP_M = 500;
const STORED_DISTANCE_STEP_M = 100;

export function calculateDistanceM(from: Position, to: Position): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

/** Maps any longitude into [-180, 180). */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

/** Moves `origin` along `bearingDegrees`, measured clockwise from north. */
export function offsetPosition(
  origin: Position,
  distanceM: number,
  bearingDegrees: number
): Position {
  const { geometry } = destination(
    [origin.lng, origin.lat],
    distanceM,
    bearingDegrees,
    { units: 'meters' }
  );
  const [lng, lat] = geometry.coordinates as [number, number];
  return { lat, lng: wrapLongitude(lng) };
}

function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

export function getDisplayPosition(
  post: Pick<Post, 'display_lat' | 'display_lng'>
): Position {
  return { lat: post.display_lat, lng: post.display_lng };
}

/** The distance that a viewer sees: in 500 m steps for a sensitive post. */
export function calculateDisplayDistanceM(
  viewerPosition: Position,
  post: Pick<Post, 'display_lat' | 'display_lng' | 'is_sensitive'>
): number {
  const distanceM = calculateDistanceM(
    viewerPosition,
    getDisplayPosition(post)
  );
  if (!post.is_sensitive) return Math.round(distanceM);
  return Math.max(
    roundUp(distanceM, SENSITIVE_DISTANCE_STEP_M),
    SENSITIVE_DISTANCE_STEP_M
  );
}

/**
 * The distance from the display position within which every vote is in range.
 * A voter on a sensitive post must be within VOTE_RADIUS_M of its whole cell.
 */
export function getVoteRangeM(post: Pick<Post, 'is_sensitive'>): number {
  return VOTE_RADIUS_M - (post.is_sensitive ? SENSITIVE_AREA_RADIUS_M : 0);
}

/** The distance that a vote or an answer stores instead of a position. */
export function roundStoredDistanceM(distanceM: number): number {
  return roundUp(distanceM, STORED_DISTANCE_STEP_M);
}
