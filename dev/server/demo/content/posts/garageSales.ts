// Demo garage sales.

import { ARMCHAIR, BICYCLE, BOOKS, RECORDS } from '../../illustrations/goods';
import type { DemoPost } from '../types';

export const GARAGE_SALE_POSTS: DemoPost[] = [
  {
    category: 'garage_sale',
    title: 'Moving sale, everything must go',
    body: 'Mustard armchair, floor lamp, a city bike and six boxes of books. Come in through the alley.',
    details: {
      item_types: ['furniture', 'books', 'electronics'],
      payment_methods: ['cash', 'app'],
    },
    author: 'leavitt_lou',
    position: { lat: 41.9048, lng: -87.6822 },
    schedule: { startedHoursAgo: 2, durationHours: 6 },
    confirmCount: 4,
    illustrations: [ARMCHAIR, BOOKS, BICYCLE, RECORDS],
  },
  {
    category: 'garage_sale',
    title: 'Baby gear and toddler clothes',
    body: 'Stroller, high chair and bins of clothes up to 3T. Fill a bag for $5.',
    details: {
      item_types: ['kids', 'clothes'],
      payment_methods: ['cash', 'app'],
    },
    author: 'priya_on_pierce',
    position: { lat: 41.9123, lng: -87.6835 },
    schedule: { startedHoursAgo: 1, durationHours: 4 },
    confirmCount: 1,
  },
  {
    category: 'garage_sale',
    title: 'Retired carpenter clearing his workshop',
    body: 'Hand planes, clamps and a table saw that still runs true.',
    details: { item_types: ['tools'], payment_methods: ['cash'] },
    author: 'wojtek_w',
    position: { lat: 41.8993, lng: -87.6897 },
    schedule: { startedHoursAgo: 3, durationHours: 6 },
    confirmCount: 3,
  },
  {
    category: 'garage_sale',
    title: 'Stoop sale: paperbacks and records',
    body: 'Mostly science fiction and soul. A dollar a book, three a record.',
    details: { item_types: ['books'], payment_methods: ['cash'] },
    author: 'dee_on_division',
    position: { lat: 41.9022, lng: -87.6724 },
    schedule: { startsInHours: 1, durationHours: 3 },
  },
  {
    category: 'garage_sale',
    title: 'Whole-block yard sale on Charleston',
    body: 'Fourteen households between Damen and Leavitt. The kids are running a lemonade stand.',
    details: {
      item_types: ['furniture', 'clothes', 'kids', 'tools'],
      payment_methods: ['cash', 'card', 'app'],
    },
    author: 'bucktown_ben',
    position: { lat: 41.9199, lng: -87.68 },
    schedule: { tomorrowAtHour: 9, durationHours: 6 },
    confirmCount: 5,
    illustrations: [BICYCLE],
  },
  {
    category: 'garage_sale',
    title: 'Estate sale in a Hoyne greystone',
    body: 'Three floors of mid-century furniture. Numbers are handed out at the door.',
    details: {
      item_types: ['furniture', 'books'],
      payment_methods: ['cash', 'card'],
    },
    author: 'hoyne_hannah',
    position: { lat: 41.9063, lng: -87.6797 },
    schedule: { tomorrowAtHour: 10, durationHours: 6 },
    confirmCount: 1,
  },
  {
    category: 'garage_sale',
    title: 'Two-family garage sale on Evergreen',
    body: 'Crates of vinyl, a turntable and camping gear. Rain or shine, no early birds.',
    details: {
      item_types: ['electronics', 'tools'],
      payment_methods: ['cash', 'app'],
    },
    author: 'leavitt_lou',
    position: { lat: 41.9061, lng: -87.6768 },
    schedule: { startsInDays: 2, atHour: 9, durationHours: 5 },
    illustrations: [RECORDS],
  },
];
