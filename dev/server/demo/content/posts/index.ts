// The demo posts of Wicker Park and Bucktown. Streets and parks are real;
// businesses and people are invented.

import { ABUSE_POSTS } from './abuse';
import { DEAL_POSTS } from './deals';
import { EVENT_POSTS } from './events';
import { FOOD_TRUCK_POSTS } from './foodTrucks';
import { GARAGE_SALE_POSTS } from './garageSales';
import { LOST_PET_POSTS } from './lostPets';
import { OTHER_POSTS } from './other';
import { POPUP_POSTS } from './popups';
import { SAFETY_POSTS } from './safety';
import { TRAFFIC_POSTS } from './traffic';

export const NEIGHBORHOOD_POSTS = [
  ...ABUSE_POSTS,
  ...DEAL_POSTS,
  ...EVENT_POSTS,
  ...FOOD_TRUCK_POSTS,
  ...GARAGE_SALE_POSTS,
  ...LOST_PET_POSTS,
  ...OTHER_POSTS,
  ...POPUP_POSTS,
  ...SAFETY_POSTS,
  ...TRAFFIC_POSTS,
];
