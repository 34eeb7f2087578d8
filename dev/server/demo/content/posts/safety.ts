// Demo safety alerts.

import { FLOODED_STREET } from '../../illustrations/streets';
import type { DemoPost } from '../types';

export const SAFETY_POSTS: DemoPost[] = [
  {
    category: 'safety',
    title: 'Underpass flooded, about a foot deep',
    body: 'The drain is blocked and one car has already stalled. The sidewalk on the north side is still dry.',
    details: { hazard_type: 'flooding', is_reported_to_authorities: true },
    author: 'cortland_jo',
    position: { lat: 41.9161, lng: -87.6685 },
    schedule: { startedHoursAgo: 1, durationHours: 6 },
    confirmCount: 7,
    illustrations: [FLOODED_STREET],
  },
  {
    category: 'safety',
    title: 'Wire down across an alley',
    body: 'A branch took it down behind the garages. Keep kids and dogs away until the crew arrives.',
    details: { hazard_type: 'power_line', is_reported_to_authorities: true },
    author: 'oakley_omar',
    position: { lat: 41.9006, lng: -87.6846 },
    schedule: { startedHoursAgo: 0.5, durationHours: 4 },
    confirmCount: 2,
  },
  {
    category: 'safety',
    title: 'Trail ramp is slick',
    body: 'A leaking hydrant has coated the whole ramp. Two cyclists went down, so walk your bike.',
    details: { hazard_type: 'ice', is_reported_to_authorities: false },
    author: 'the606runner',
    position: { lat: 41.9138, lng: -87.6972 },
    schedule: { startedHoursAgo: 1.5, durationHours: 5 },
    confirmCount: 3,
  },
  {
    category: 'safety',
    title: 'Smoke behind the warehouses',
    body: 'I can smell it from the river but cannot see flames. It might be a barbecue.',
    details: { hazard_type: 'fire', is_reported_to_authorities: true },
    author: 'noble_sq_nina',
    position: { lat: 41.9049, lng: -87.6595 },
    schedule: { startedHoursAgo: 1.25, durationHours: 3 },
    disputeCount: 2,
  },
  {
    category: 'safety',
    title: 'Coyote near the lagoon path',
    body: 'Calm and keeping its distance. Keep small dogs on a short leash.',
    details: { hazard_type: 'animal', is_reported_to_authorities: false },
    author: 'sam_and_scout',
    position: { lat: 41.9062, lng: -87.7008 },
    schedule: { startedHoursAgo: 0.75, durationHours: 3 },
    confirmCount: 1,
  },
];
