// The definition of the `traffic` category.

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../limits';
import type { PostKindDefinition } from './types';

const INCIDENT_TYPES = {
  collision: 'Collision',
  congestion: 'Congestion',
  roadworks: 'Roadworks',
  closure: 'Closure',
  hazard: 'Hazard',
};
const SEVERITIES = {
  minor: 'Minor delay',
  major: 'Major delay',
  blocked: 'Road blocked',
};

export const TRAFFIC: PostKindDefinition<'traffic'> = {
  label: 'Traffic',
  pluralLabel: 'traffic reports',
  iconName: 'traffic-cone',
  titleHint: 'Right lane closed',
  durationPresetsMs: [30 * MINUTE_MS, HOUR_MS, 3 * HOUR_MS, DAY_MS],
  votePrompt: 'Is it still affecting traffic?',
  quickUpdates: ['Cleared', 'Moving again', 'Getting worse'],
  fields: {
    incident_type: {
      control: 'choice',
      label: 'Incident',
      options: INCIDENT_TYPES,
      titles: INCIDENT_TYPES,
    },
    road_name: {
      control: 'text',
      label: 'Road',
      placeholder: 'Name and direction',
    },
    severity: { control: 'choice', label: 'Impact', options: SEVERITIES },
  },
  listSummaryParts: ({ incident_type, road_name, severity }) => [
    incident_type && INCIDENT_TYPES[incident_type],
    road_name,
    severity && SEVERITIES[severity],
  ],
};
