// Location-independent texts for city-wide posts and the neighbor actions.

import type { PostText } from './types';

export const GENERIC_POSTS: PostText[] = [
  {
    category: 'food_truck',
    title: 'Empanada truck just pulled up',
    body: 'Beef, spinach and a sweet corn one. Three for $10.',
    details: {
      vendor_name: 'Repulgue',
      cuisine: 'Argentinian',
      queue_length: 'none',
    },
  },
  {
    category: 'deal',
    title: 'Two scoops for the price of one',
    body: 'They are making room in the freezer for new flavors.',
    details: { merchant_name: 'Lake Effect Scoops', offer_text: '2 for 1' },
  },
  {
    category: 'traffic',
    title: 'Delivery truck blocking a lane',
    body: 'Cars are taking turns to get around it.',
    details: { incident_type: 'congestion', severity: 'minor' },
  },
  {
    category: 'safety',
    title: 'Large branch hanging over the sidewalk',
    body: 'It is cracked most of the way through. Cross the street for now.',
    details: { hazard_type: 'other', is_reported_to_authorities: true },
  },
  {
    category: 'event',
    title: 'Saxophone quartet on the corner',
    body: 'A small crowd has gathered and they are taking requests.',
    details: { admission_text: 'Free' },
  },
  {
    category: 'popup',
    title: 'Houseplant swap on the sidewalk',
    body: 'Bring a cutting, take a cutting.',
    details: { popup_type: 'market' },
  },
  {
    category: 'garage_sale',
    title: 'Porch sale with lots of kitchen things',
    body: 'Cast iron, a stand mixer and four matching chairs.',
    details: { item_types: ['furniture'], payment_methods: ['cash'] },
  },
  {
    category: 'other',
    title: 'Free bookshelf in the alley',
    body: 'Solid pine. You will need two people.',
    details: {},
  },
];

export const GENERIC_ANSWERS = [
  'I’m right around the corner. Give me a minute and I’ll look.',
  'Just walked past and it’s pretty quiet.',
  'Here now. It’s picking up, so come soon.',
  'No change in the last ten minutes.',
];
