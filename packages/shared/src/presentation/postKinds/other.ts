// The definition of the `other` category.

import { DAY_MS, HOUR_MS } from '../../limits';
import type { PostKindDefinition } from './types';

export const OTHER: PostKindDefinition<'other'> = {
  label: 'Other',
  pluralLabel: 'other posts',
  iconName: 'megaphone',
  titleHint: 'Free plants on the curb',
  durationPresetsMs: [HOUR_MS, 3 * HOUR_MS, DAY_MS, 3 * DAY_MS],
  votePrompt: 'Is this right?',
  quickUpdates: ['No change', 'Almost gone', 'Gone'],
  fields: {},
  listSummaryParts: () => [],
};
