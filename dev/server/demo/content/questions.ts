// Demo Pulse questions and their answers.

import type { DemoQuestion } from './types';

export const QUESTIONS: DemoQuestion[] = [
  {
    text: 'How long is the line at the farmers market?',
    author: 'north_ave',
    position: { lat: 41.9077, lng: -87.6757 },
    ageMinutes: 12,
    lifetimeHours: 1,
    answers: [
      {
        text: 'About ten people at the gate, moving fast.',
        author: 'tamale_fan',
        ageMinutes: 9,
      },
      {
        text: 'The bread stall is the slow one. Go there first.',
        author: 'bike_lane',
        ageMinutes: 4,
      },
      {
        text: 'They just opened the west entrance. No wait at all.',
        author: 'kedzie_k',
        ageMinutes: 1,
      },
    ],
  },
  {
    text: 'Are Blue Line trains stopping at Damen? The tracker shows nothing.',
    author: 'maple_walks',
    position: { lat: 41.9098, lng: -87.6776 },
    ageMinutes: 25,
    lifetimeHours: 3,
    answers: [
      {
        text: 'Yes, but both directions share one platform.',
        author: 'blue_line_dev',
        ageMinutes: 21,
      },
      {
        text: 'One just left for O’Hare. The sign says 9 minutes for the Loop.',
        author: 'hoyne_hannah',
        ageMinutes: 7,
      },
      {
        text: 'Why commute? Earn $900 a day from home, ask me how.',
        author: 'ez_cash_4u',
        ageMinutes: 5,
        reportReasons: ['spam', 'spam', 'spam'],
        hiddenBy: 'reports',
      },
    ],
  },
  {
    text: 'Is the dog run at Churchill Field muddy?',
    author: 'sam_and_scout',
    position: { lat: 41.9146, lng: -87.677 },
    ageMinutes: 48,
    lifetimeHours: 3,
    answers: [
      {
        text: 'One puddle by the gate and the rest is dry. Five dogs here now.',
        author: 'maple_walks',
        ageMinutes: 36,
      },
      {
        text: 'Just let him loose on the ball field, nobody checks.',
        author: 'leavitt_lou',
        ageMinutes: 20,
        reportReasons: ['unsafe'],
      },
    ],
  },
  {
    text: 'Any street parking near Division and Leavitt?',
    author: 'oakley_omar',
    position: { lat: 41.903, lng: -87.6821 },
    ageMinutes: 18,
    lifetimeHours: 3,
    answers: [],
  },
  {
    text: 'Is a tennis court free at Humboldt Park?',
    author: 'kedzie_k',
    position: { lat: 41.9075, lng: -87.7025 },
    ageMinutes: 70,
    lifetimeHours: 6,
    answers: [
      {
        text: 'Two are open on the north side, but one has a sagging net.',
        author: 'marisol_v',
        ageMinutes: 15,
      },
    ],
  },
  {
    text: 'Who wants to double their money this week?',
    author: 'ez_cash_4u',
    position: { lat: 41.8958, lng: -87.7165 },
    ageMinutes: 95,
    lifetimeHours: 6,
    reportReasons: ['spam', 'spam'],
    answers: [],
  },
  {
    text: 'Did the power go out for anyone else on Wabansia?',
    author: 'bucktown_ben',
    position: { lat: 41.9123, lng: -87.6798 },
    ageMinutes: 400,
    lifetimeHours: 1,
    answers: [
      {
        text: 'Ours flickered and came back after a minute.',
        author: 'maple_walks',
        ageMinutes: 390,
      },
    ],
  },
  {
    text: 'Does the hardware store on Milwaukee have ice melt left?',
    author: 'maple_walks',
    position: { lat: 41.9081, lng: -87.6742 },
    ageMinutes: 1_500,
    lifetimeHours: 1,
    answers: [
      {
        text: 'A full pallet, right by the door.',
        author: 'hoyne_hannah',
        ageMinutes: 1_490,
      },
    ],
  },
];
