// Demo lost and found pets.

import { BUDGIE, drawCat, drawDog } from '../../illustrations/pets';
import { PARK, STREET } from '../../illustrations/scenery';
import type { DemoPost } from '../types';

export const LOST_PET_POSTS: DemoPost[] = [
  {
    category: 'lost_pet',
    title: 'Beagle in a green harness',
    body: 'Slipped his leash near the park. Friendly but skittish, so please don’t chase him. He will come for cheese.',
    details: {
      report_type: 'lost',
      species: 'dog',
      pet_name: 'Biscuit',
      contact_text: 'Text Maya at 312-555-0142',
    },
    author: 'maple_walks',
    position: { lat: 41.9107, lng: -87.6724 },
    schedule: { startedHoursAgo: 3, durationHours: 54 },
    confirmCount: 5,
    illustrations: [
      PARK + drawDog('#D9964E', '#8A5228'),
      STREET + drawDog('#D9964E', '#8A5228'),
    ],
    updates: [
      {
        type: 'sighting',
        author: 'the606runner',
        text: 'Trotting west on the 606, past the Wood Street ramp.',
        seenPosition: { lat: 41.9141, lng: -87.6729 },
        ageMinutes: 130,
      },
      {
        author: 'maple_walks',
        text: 'Posters are up along North Avenue. Please check your yards.',
        ageMinutes: 95,
      },
      {
        type: 'sighting',
        author: 'sam_and_scout',
        text: 'Sniffing around the fence of the dog park at Churchill Field.',
        seenPosition: { lat: 41.9146, lng: -87.6768 },
        contactText: 'sam@example.org',
        ageMinutes: 62,
      },
      {
        type: 'sighting',
        author: 'hoyne_hannah',
        text: 'Under a porch on Hoyne. I left some cheese out.',
        seenPosition: { lat: 41.9124, lng: -87.68 },
        contactText: 'Hannah, 773-555-0155',
        ageMinutes: 18,
      },
    ],
  },
  {
    category: 'lost_pet',
    title: 'Orange tabby missing from our porch',
    body: 'An indoor cat, so she is probably hiding close by. Please check under your steps and in your garage.',
    details: {
      report_type: 'lost',
      species: 'cat',
      pet_name: 'Clementine',
      contact_text: 'Call Tess at 773-555-0117',
    },
    author: 'two_flat_tess',
    position: { lat: 41.9192, lng: -87.6823 },
    schedule: { startedHoursAgo: 14, durationHours: 120 },
    confirmCount: 2,
    illustrations: [STREET + drawCat('#F0A04B', '#C9702A')],
  },
  {
    category: 'lost_pet',
    title: 'Found: gray cat with white paws',
    body: 'No collar and very talkative. He is safe in our laundry room and we will have him scanned for a chip.',
    details: {
      report_type: 'found',
      species: 'cat',
      contact_text: 'Text Ben at 312-555-0168',
    },
    author: 'bucktown_ben',
    position: { lat: 41.9109, lng: -87.6721 },
    schedule: { startedHoursAgo: 6, durationHours: 72 },
    confirmCount: 1,
    illustrations: [PARK + drawCat('#8A8F9E', '#5D6272')],
  },
  {
    category: 'lost_pet',
    title: 'Blue budgie flew out the window',
    body: 'Whistles the first bar of a ringtone and may land on your shoulder.',
    details: {
      report_type: 'lost',
      species: 'bird',
      pet_name: 'Pickle',
      contact_text: 'Call 773-555-0190',
    },
    author: 'wojtek_w',
    position: { lat: 41.8968, lng: -87.6798 },
    schedule: { startedHoursAgo: 20, durationHours: 96 },
    confirmCount: 3,
    illustrations: [PARK + BUDGIE],
  },
  {
    category: 'lost_pet',
    title: 'Found: black and white puppy',
    body: 'Followed us home from the boulevard. About five months old, with a harness but no name on the tag.',
    details: {
      report_type: 'found',
      species: 'dog',
      contact_text: 'Text 312-555-0103',
    },
    author: 'kedzie_k',
    position: { lat: 41.9262, lng: -87.7072 },
    schedule: { startedHoursAgo: 2, durationHours: 72 },
    illustrations: [PARK + drawDog('#4A4A57', '#2A2B35')],
    updates: [
      {
        type: 'claim',
        author: 'cortland_jo',
        text: 'That is Domino! His left back paw is all white.',
        contactText: 'Jo, 312-555-0177',
        ageMinutes: 20,
      },
    ],
  },
  {
    category: 'lost_pet',
    title: 'Black cat with a notched ear',
    body: 'Got out through the back door. Shy with strangers, but he comes to a shaken treat bag.',
    details: {
      report_type: 'lost',
      species: 'cat',
      pet_name: 'Domingo',
      contact_text: 'Text Maya at 312-555-0142',
    },
    author: 'maple_walks',
    position: { lat: 41.9068, lng: -87.6745 },
    schedule: { startedHoursAgo: 26, durationHours: 24 },
    confirmCount: 2,
    illustrations: [STREET + drawCat('#4A4A57', '#2A2B35')],
  },
];
