// The follows of the test logins. `just_moved_in` has none, to show empty states.

import type { Category, PlaceFollow } from '@hereabouts/shared';
import type { DemoHandle } from './users';

export interface DemoFollows {
  follower: DemoHandle;
  topics: Category[];
  people: DemoHandle[];
  places: Omit<PlaceFollow, 'id' | 'target_type'>[];
}

export const FOLLOWS: DemoFollows[] = [
  {
    follower: 'maple_walks',
    topics: ['food_truck', 'lost_pet'],
    people: ['bike_lane', 'marisol_v'],
    places: [
      {
        place_name: 'Home',
        place_lat: 41.9125,
        place_lng: -87.672,
        place_radius_m: 500,
      },
      {
        place_name: 'Humboldt Park',
        place_lat: 41.9057,
        place_lng: -87.7016,
        place_radius_m: 500,
      },
    ],
  },
  {
    follower: 'tamale_fan',
    topics: ['food_truck', 'deal'],
    people: ['marisol_v'],
    places: [],
  },
  {
    follower: 'bike_lane',
    topics: ['traffic', 'safety'],
    people: ['the606runner'],
    places: [],
  },
];
