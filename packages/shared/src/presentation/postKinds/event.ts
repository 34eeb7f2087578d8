// The definition of the `event` category.

import { HOUR_MS } from '../../limits';
import type { PostKindDefinition } from './types';

export const EVENT: PostKindDefinition<'event'> = {
  label: 'Event',
  pluralLabel: 'events',
  iconName: 'calendar-days',
  titleHint: 'Jazz in the park',
  durationPresetsMs: [HOUR_MS, 2 * HOUR_MS, 3 * HOUR_MS, 8 * HOUR_MS],
  votePrompt: 'Is the event happening?',
  quickUpdates: ['Just started', 'Crowded', 'Running late'],
  fields: {
    venue_name: { control: 'text', label: 'Venue', placeholder: 'Where to go' },
    admission_text: {
      control: 'text',
      label: 'Entry',
      placeholder: 'Free, or the price',
    },
    is_wheelchair_accessible: {
      control: 'switch',
      label: 'Wheelchair accessible',
    },
  },
  listSummaryParts: ({
    venue_name,
    admission_text,
    is_wheelchair_accessible,
  }) => [
    venue_name,
    admission_text,
    is_wheelchair_accessible && 'Wheelchair accessible',
  ],
};
