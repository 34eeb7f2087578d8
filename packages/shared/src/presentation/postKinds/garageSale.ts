// The definition of the `garage_sale` category.

import { DAY_MS, HOUR_MS } from '../../limits';
import type { PostKindDefinition } from './types';

const ITEM_TYPES = {
  furniture: 'Furniture',
  clothes: 'Clothes',
  kids: 'Kids',
  tools: 'Tools',
  books: 'Books',
  electronics: 'Electronics',
};
const PAYMENT_METHODS = { cash: 'Cash', card: 'Card', app: 'App' };

export const GARAGE_SALE: PostKindDefinition<'garage_sale'> = {
  label: 'Garage sale',
  pluralLabel: 'garage sales',
  iconName: 'armchair',
  titleHint: 'Moving sale, all must go',
  durationPresetsMs: [3 * HOUR_MS, 6 * HOUR_MS, DAY_MS, 2 * DAY_MS],
  votePrompt: 'Is the sale on?',
  quickUpdates: ['Lots left', 'Prices cut', 'Packing up'],
  fields: {
    item_types: {
      control: 'multi_choice',
      label: 'For sale',
      options: ITEM_TYPES,
    },
    payment_methods: {
      control: 'multi_choice',
      label: 'Pay by',
      options: PAYMENT_METHODS,
    },
  },
  listSummaryParts: ({ item_types, payment_methods }) => [
    item_types?.map(type => ITEM_TYPES[type]).join(', '),
    payment_methods?.map(method => PAYMENT_METHODS[method]).join(', '),
  ],
};
