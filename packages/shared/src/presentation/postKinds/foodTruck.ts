// The definition of the `food_truck` category.

import { HOUR_MS } from '../../limits';
import type { PostKindDefinition } from './types';

const QUEUE_LENGTHS = {
  none: 'No line',
  short: 'Short line',
  long: 'Long line',
};

export const FOOD_TRUCK: PostKindDefinition<'food_truck'> = {
  label: 'Food truck',
  pluralLabel: 'food trucks',
  iconName: 'truck',
  titleHint: 'Tacos by the fountain',
  durationPresetsMs: [HOUR_MS, 2 * HOUR_MS, 3 * HOUR_MS, 6 * HOUR_MS],
  votePrompt: 'Is the truck there?',
  quickUpdates: ['Long line', 'No line', 'Almost sold out'],
  fields: {
    vendor_name: {
      control: 'text',
      label: 'Truck',
      placeholder: 'Name on the truck',
    },
    cuisine: {
      control: 'text',
      label: 'Food',
      placeholder: 'Tacos, pizza, coffee',
    },
    queue_length: { control: 'choice', label: 'Line', options: QUEUE_LENGTHS },
  },
  listSummaryParts: ({ vendor_name, cuisine, queue_length }) => [
    vendor_name,
    cuisine,
    queue_length && QUEUE_LENGTHS[queue_length],
  ],
};
