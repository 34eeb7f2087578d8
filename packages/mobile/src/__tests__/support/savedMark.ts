// Helpers that age the stored posts and read the "Saved …" mark.

import { MINUTE_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import { createFeed } from './factories';
import { createMapResponse } from './mapFactories';
import { advanceTime, api, withholdResponse } from './testApp';

const CLOCK_TICK_MS = 20_000;
const OTHER_ROOMS = { room_ids: ['area:872664c1affffff'] };

export function getSavedMark() {
  return screen.queryByText(/^Saved /)?.children.join('') ?? null;
}

export function serveOtherRooms(posts) {
  api.onGet('/feed').reply(200, createFeed({ posts, ...OTHER_ROOMS }));
  api.onGet('/map').reply(200, createMapResponse(posts, OTHER_ROOMS));
}

export function withholdLists() {
  api.onGet('/feed').reply(withholdResponse);
  api.onGet('/map').reply(withholdResponse);
}

export function skipTenMinutes() {
  jest.setSystemTime(Date.now() + 10 * MINUTE_MS - CLOCK_TICK_MS);
  return advanceTime(CLOCK_TICK_MS);
}
