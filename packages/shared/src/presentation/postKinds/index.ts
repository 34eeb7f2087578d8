// The presentation of every post category.

import type { Category } from '../../schemas/postKinds';
import { DEAL } from './deal';
import { EVENT } from './event';
import { FOOD_TRUCK } from './foodTruck';
import { GARAGE_SALE } from './garageSale';
import { LOST_PET } from './lostPet';
import { OTHER } from './other';
import { POPUP } from './popup';
import { SAFETY } from './safety';
import { TRAFFIC } from './traffic';
import type { PostKindDefinition } from './types';

export const POST_KIND_DEFINITIONS: {
  [Name in Category]: PostKindDefinition<Name>;
} = {
  food_truck: FOOD_TRUCK,
  traffic: TRAFFIC,
  safety: SAFETY,
  lost_pet: LOST_PET,
  garage_sale: GARAGE_SALE,
  popup: POPUP,
  deal: DEAL,
  event: EVENT,
  other: OTHER,
};
