// The definition of the `safety` category.

import { DAY_MS, HOUR_MS } from '../../limits';
import type { PostKindDefinition } from './types';

const HAZARD_TYPES = {
  fire: 'Fire',
  flooding: 'Flooding',
  power_line: 'Power line',
  ice: 'Ice',
  animal: 'Animal',
  other: 'Other',
};

export const SAFETY: PostKindDefinition<'safety'> = {
  label: 'Safety',
  pluralLabel: 'safety alerts',
  iconName: 'shield-alert',
  titleHint: 'Underpass is flooded',
  formNotice:
    'If anyone is in danger, call emergency services first. Describe what happened, not how someone looks.',
  durationPresetsMs: [HOUR_MS, 3 * HOUR_MS, 12 * HOUR_MS, DAY_MS],
  votePrompt: 'Is the hazard still there?',
  quickUpdates: ['Help is on site', 'Getting worse', 'All clear'],
  fields: {
    hazard_type: {
      control: 'choice',
      label: 'Hazard',
      options: HAZARD_TYPES,
      titles: { ...HAZARD_TYPES, other: 'Hazard' },
    },
    is_reported_to_authorities: {
      control: 'switch',
      label: 'Reported to authorities',
    },
  },
  listSummaryParts: ({ hazard_type, is_reported_to_authorities }) => [
    hazard_type && hazard_type !== 'other' && HAZARD_TYPES[hazard_type],
    is_reported_to_authorities && 'Reported to authorities',
  ],
};
