// Demo posts for moderators: a spammer's three other accounts verify its posts
// and hide a safety alert. Banning one of them reverts both.

import type { DemoPost } from '../types';
import { FAKE_HANDLES, SPAMMER_HANDLE } from '../users';

// These posts are more than 3 km from DEMO_CENTER, so that the default feed has no spam.
const SELF_VERIFIED_POST = {
  category: 'deal',
  details: {},
  author: SPAMMER_HANDLE,
  confirmCount: 3,
  voters: FAKE_HANDLES,
  autoFlagReason: 'coordinated_votes',
} as const;

export const ABUSE_POSTS: DemoPost[] = [
  {
    category: 'safety',
    title: 'Gas smell on Wabansia, crews on site',
    body: 'The block is taped off between Leavitt and Hoyne. Take North Ave.',
    details: { hazard_type: 'other', is_reported_to_authorities: true },
    author: 'leavitt_lou',
    position: { lat: 41.9123, lng: -87.6812 },
    schedule: { startedHoursAgo: 1.5, durationHours: 6 },
    confirmCount: 11,
    reportReasons: ['false', 'false', 'spam'],
    reporters: FAKE_HANDLES,
    hiddenBy: 'reports',
  },
  {
    ...SELF_VERIFIED_POST,
    title: 'New phones for $80, today only',
    body: 'Sealed boxes. Pay by app first and I’ll text you the pickup spot.',
    position: { lat: 41.9389, lng: -87.7118 },
    schedule: { startedHoursAgo: 2, durationHours: 24 },
  },
  {
    ...SELF_VERIFIED_POST,
    title: 'Gift cards at half price',
    body: 'All the big stores. No refunds.',
    position: { lat: 41.9247, lng: -87.7266 },
    schedule: { startedHoursAgo: 4, durationHours: 24 },
  },
  {
    ...SELF_VERIFIED_POST,
    title: 'Parking tickets erased for $20',
    body: 'I know someone at the city. Cash only.',
    position: { lat: 41.8954, lng: -87.7214 },
    schedule: { startedHoursAgo: 6, durationHours: 24 },
  },
  {
    category: 'deal',
    title: 'Double your money by Friday',
    body: 'Ask me how. Serious people only.',
    details: {},
    author: SPAMMER_HANDLE,
    position: { lat: 41.9101, lng: -87.6768 },
    schedule: { startedHoursAgo: 30, durationHours: 24 },
    reportReasons: ['spam', 'spam'],
    hiddenBy: 'moderator',
  },
];
