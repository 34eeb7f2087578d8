// Demo deals.

import { COFFEE } from '../../illustrations/food';
import { BOOKS } from '../../illustrations/goods';
import type { DemoPost } from '../types';

export const DEAL_POSTS: DemoPost[] = [
  {
    category: 'deal',
    title: 'Half-price espresso drinks',
    body: 'They are training two new baristas. My latte was excellent.',
    details: {
      merchant_name: 'Corner Roasters',
      offer_text: '50% off espresso drinks',
    },
    author: 'hoyne_hannah',
    position: { lat: 41.9105, lng: -87.6748 },
    schedule: { startedHoursAgo: 1, durationHours: 3 },
    confirmCount: 6,
    illustrations: [COFFEE],
  },
  {
    category: 'deal',
    title: 'Three used books for the price of two',
    body: 'Everything on the ground floor counts, cookbooks included.',
    details: {
      merchant_name: 'Dog-Ear & Daughter',
      offer_text: '3 for 2 on used books',
    },
    author: 'maple_walks',
    position: { lat: 41.9088, lng: -87.675 },
    schedule: { startedHoursAgo: 2, durationHours: 30 },
    confirmCount: 2,
    illustrations: [BOOKS],
  },
  {
    category: 'deal',
    title: 'Free flat fix with any tune-up',
    body: 'Mention the code at the counter. They had my bike done the same day.',
    details: {
      merchant_name: 'Spoke Street Cycles',
      offer_text: 'Free flat fix',
      coupon_code: 'ROLL606',
    },
    author: 'bike_lane',
    position: { lat: 41.9141, lng: -87.6832 },
    schedule: { startedHoursAgo: 4, durationHours: 72 },
    confirmCount: 4,
  },
  {
    category: 'deal',
    title: 'Dollar oysters on Division',
    body: 'The chalkboard was out when I walked by.',
    details: {
      merchant_name: 'The Salt Cellar Door',
      offer_text: '$1 oysters',
    },
    author: 'leavitt_lou',
    position: { lat: 41.9033, lng: -87.6718 },
    schedule: { startedHoursAgo: 2, durationHours: 4 },
    confirmCount: 1,
    disputeCount: 2,
  },
  {
    category: 'deal',
    title: 'First climb free, shoes included',
    body: 'For anyone with a 60622 or 60647 address.',
    details: {
      merchant_name: 'Flatland Boulders',
      offer_text: 'Free day pass',
      coupon_code: 'NEIGHBOR',
    },
    author: 'the606runner',
    position: { lat: 41.9196, lng: -87.6695 },
    schedule: { startedHoursAgo: 3, durationHours: 48 },
  },
  {
    category: 'deal',
    title: 'End-of-batch pastry boxes',
    body: 'Six of whatever is left for $8. One box each.',
    details: {
      merchant_name: 'Proof & Crumb',
      offer_text: '6 pastries for $8',
    },
    author: 'two_flat_tess',
    position: { lat: 41.9161, lng: -87.6777 },
    schedule: { startsInHours: 3, durationHours: 1.5 },
    confirmCount: 3,
  },
  {
    category: 'deal',
    title: 'Free dryers all day',
    body: 'The laundromat is turning ten. Wash as usual and dry for nothing.',
    details: { merchant_name: 'Suds on Western', offer_text: 'Free drying' },
    author: 'oakley_omar',
    position: { lat: 41.9065, lng: -87.6871 },
    schedule: { tomorrowAtHour: 8, durationHours: 12 },
  },
  {
    category: 'deal',
    title: 'Earn $900 a day from your phone',
    body: 'Limited spots. Send a $50 starter fee to lock in yours.',
    details: { offer_text: 'Guaranteed income' },
    author: 'ez_cash_4u',
    position: { lat: 41.9101, lng: -87.6768 },
    schedule: { startedHoursAgo: 1, durationHours: 24 },
    disputeCount: 4,
    reportReasons: ['spam', 'spam', 'false'],
    hiddenBy: 'reports',
  },
];
