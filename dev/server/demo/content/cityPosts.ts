// Posts that ended in the last 24 hours across the city, for City pulse.

import { offsetPosition, type Position } from '@hereabouts/shared';
import { getCyclicItem } from '../getCyclicItem';
import { GENERIC_POSTS } from './genericTexts';
import type { DemoPost } from './types';
import { NEIGHBOR_HANDLES } from './users';

/** Successive multiples spread points evenly around a centre. */
const GOLDEN_ANGLE_DEGREES = 137.5;

interface District extends Position {
  radiusM: number;
  postCount: number;
}

const DISTRICTS: Record<string, District> = {
  westSide: { lat: 41.905, lng: -87.688, radiusM: 4_900, postCount: 120 },
  loganSquare: { lat: 41.926, lng: -87.704, radiusM: 1_200, postCount: 22 },
  lincolnPark: { lat: 41.922, lng: -87.65, radiusM: 1_100, postCount: 18 },
  lakeview: { lat: 41.944, lng: -87.66, radiusM: 1_400, postCount: 18 },
  westLoop: { lat: 41.884, lng: -87.65, radiusM: 1_000, postCount: 20 },
  riverNorth: { lat: 41.89, lng: -87.631, radiusM: 1_000, postCount: 14 },
  pilsen: { lat: 41.857, lng: -87.662, radiusM: 1_200, postCount: 12 },
};

export const CITY_POSTS = Object.values(DISTRICTS).flatMap(district =>
  Array.from({ length: district.postCount }, (_, index): DemoPost => ({
    ...getCyclicItem(GENERIC_POSTS, index),
    author: getCyclicItem(NEIGHBOR_HANDLES, index),
    position: offsetPosition(
      district,
      district.radiusM * Math.sqrt(index / district.postCount),
      index * GOLDEN_ANGLE_DEGREES
    ),
    schedule: { startedHoursAgo: 4 + (index % 15), durationHours: 2 },
  }))
);
