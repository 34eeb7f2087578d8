// The definition of the `popup` category.

import { DAY_MS, HOUR_MS } from '../../limits';
import type { PostKindDefinition } from './types';

const POPUP_TYPES = {
  shop: 'Shop',
  food: 'Food',
  art: 'Art',
  market: 'Market',
  other: 'Other',
};

export const POPUP: PostKindDefinition<'popup'> = {
  label: 'Pop-up',
  pluralLabel: 'pop-ups',
  iconName: 'store',
  titleHint: 'Ceramics in the old bank',
  durationPresetsMs: [3 * HOUR_MS, 6 * HOUR_MS, DAY_MS, 3 * DAY_MS],
  votePrompt: 'Is the pop-up there?',
  quickUpdates: ['Long line', 'No line', 'Packing up'],
  fields: {
    organizer_name: {
      control: 'text',
      label: 'Host',
      placeholder: 'Who runs it',
    },
    popup_type: { control: 'choice', label: 'Type', options: POPUP_TYPES },
  },
  listSummaryParts: ({ organizer_name, popup_type }) => [
    organizer_name,
    popup_type && popup_type !== 'other' && POPUP_TYPES[popup_type],
  ],
};
