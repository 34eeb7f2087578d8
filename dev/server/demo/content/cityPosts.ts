// Running, upcoming and ended posts of the last 24 hours across the city, for City pulse.

import {
  calculateDistanceM,
  offsetPosition,
  type Position,
} from '@hereabouts/shared';
import { DEMO_CENTER } from '../../../previewContract';
import { getCyclicItem } from '../getCyclicItem';
import { GENERIC_POSTS } from './genericTexts';
import type { DemoPost, Schedule } from './types';
import { NEIGHBOR_HANDLES } from './users';

/** Successive multiples spread points evenly around a center. */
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

/** Within it of DEMO_CENTER, only NEIGHBORHOOD_POSTS are live. */
const NEIGHBORHOOD_RADIUS_M = 2_500;

const ENDED_SCHEDULES: Schedule[] = [5, 9, 13, 18].map(startedHoursAgo => ({
  startedHoursAgo,
  durationHours: 2,
}));
const LIVE_SCHEDULES: Schedule[] = [
  { startedHoursAgo: 0.5, durationHours: 5 },
  { startsInHours: 2, durationHours: 4 },
  { tomorrowAtHour: 10, durationHours: 5 },
  { startedHoursAgo: 2, durationHours: 8 },
  { startedHoursAgo: 1, durationHours: 6 },
  { startsInHours: 4, durationHours: 3 },
  { tomorrowAtHour: 16, durationHours: 4 },
];
const CONFIRM_COUNTS = [0, 4, 1, 3, 2];

function chooseSchedule(post: Omit<DemoPost, 'schedule'>, index: number) {
  const isInNeighborhood =
    calculateDistanceM(DEMO_CENTER, post.position) < NEIGHBORHOOD_RADIUS_M;
  // Each live safety post would send the same alert.
  const hasEnded = isInNeighborhood || post.category === 'safety';
  return getCyclicItem(hasEnded ? ENDED_SCHEDULES : LIVE_SCHEDULES, index);
}

export const CITY_POSTS = Object.values(DISTRICTS).flatMap(district =>
  Array.from({ length: district.postCount }, (_, index): DemoPost => {
    const post = {
      ...getCyclicItem(GENERIC_POSTS, index),
      author: getCyclicItem(NEIGHBOR_HANDLES, index),
      position: offsetPosition(
        district,
        district.radiusM * Math.sqrt(index / district.postCount),
        index * GOLDEN_ANGLE_DEGREES
      ),
      confirmCount: getCyclicItem(CONFIRM_COUNTS, index),
    };
    return { ...post, schedule: chooseSchedule(post, index) };
  })
);
