// The definition of the `lost_pet` category, which includes found pets.

import { DAY_MS, HOUR_MS } from '../../limits';
import type { PostKindDefinition } from './types';

const REPORT_TYPES = { lost: 'Lost', found: 'Found' };
const SPECIES = { dog: 'Dog', cat: 'Cat', bird: 'Bird', other: 'Other' };

export const LOST_PET: PostKindDefinition<'lost_pet'> = {
  label: 'Lost pet',
  pluralLabel: 'lost pets',
  iconName: 'paw-print',
  titleHint: 'Gray cat, red collar',
  durationPresetsMs: [3 * HOUR_MS, DAY_MS, 3 * DAY_MS, 7 * DAY_MS],
  durationHint: 'A search usually takes days, so keep this up long enough.',
  votePrompt: 'Is this report genuine?',
  renewalLabel: 'Still true',
  quickUpdates: ['Out searching', 'Posters are up'],
  getTextOverrides: ({ report_type }) =>
    report_type === 'found'
      ? { label: 'Found pet', quickUpdates: ['Safe and fed', 'Taken to a vet'] }
      : {},
  fields: {
    report_type: {
      control: 'choice',
      label: 'Lost or found',
      options: REPORT_TYPES,
    },
    species: { control: 'choice', label: 'Species', options: SPECIES },
    pet_name: {
      control: 'text',
      label: 'Name',
      placeholder: 'What it answers to',
    },
    last_seen_at: { control: 'time', label: 'Last seen' },
    contact_text: {
      control: 'text',
      label: 'Contact',
      placeholder: 'Phone or e-mail',
      hint: 'This is public. Never pay a finder in advance.',
      isVerbatim: true,
      isContact: true,
    },
  },
  listSummaryParts({ report_type, species = 'other', pet_name }) {
    const animal = species === 'other' ? undefined : SPECIES[species];
    return [
      report_type
        ? `${REPORT_TYPES[report_type]} ${animal?.toLowerCase() ?? 'pet'}`
        : animal,
      pet_name && `Answers to ${pet_name}`,
    ];
  },
};
