// The presentation of every post category.

import type { Category, CloseReason } from '@hereabouts/shared';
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

export const POST_KINDS: { [Name in Category]: PostKindDefinition<Name> } = {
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

export const CLOSE_REASON_LABELS: Record<CloseReason, string> = {
  departed: 'Moved on',
  sold_out: 'Sold out',
  cleared: 'Cleared',
  resolved: 'Resolved',
  reunited: 'Reunited',
  cancelled: 'Cancelled',
  ended: 'Ended',
};
