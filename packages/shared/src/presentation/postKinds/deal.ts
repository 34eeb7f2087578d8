// The definition of the `deal` category.

import { DAY_MS, HOUR_MS } from '../../limits';
import type { PostKindDefinition } from './types';

export const DEAL: PostKindDefinition<'deal'> = {
  label: 'Deal',
  pluralLabel: 'deals',
  iconName: 'badge-percent',
  titleHint: 'Two-for-one bagels',
  durationPresetsMs: [HOUR_MS, 3 * HOUR_MS, DAY_MS, 7 * DAY_MS],
  votePrompt: 'Does the deal work?',
  quickUpdates: ['Still works', 'Almost sold out', 'Sold out'],
  fields: {
    merchant_name: {
      control: 'text',
      label: 'Shop',
      placeholder: 'Name of the shop',
    },
    offer_text: {
      control: 'text',
      label: 'Offer',
      placeholder: '20% off everything',
    },
    coupon_code: {
      control: 'text',
      label: 'Code',
      placeholder: 'If one is needed',
      isVerbatim: true,
    },
  },
  listSummaryParts: ({ merchant_name, offer_text }) => [
    merchant_name,
    offer_text,
  ],
};
