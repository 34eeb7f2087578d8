// Drives the City tab.

import { offsetPosition } from '@hereabouts/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { CHICAGO, CITY_CENTER, NOW } from './factories';
import {
  api,
  pressControl,
  renderApp,
  socketServer,
  triggerEvent,
} from './testApp';
import { waitForCamera } from './testMap';

const ROOM_ID = 'city:852664cbfffffff';
export const CELL_ID = '882664cacdfffff';
export const OTHER_CELL_ID = '882664cac1fffff';

export function createCell(
  postCount,
  { center = CITY_CENTER, id = CELL_ID, ageMs = 60_000 } = {}
) {
  return {
    h3_cell: id,
    post_count: postCount,
    last_posted_at: postCount > 0 ? new Date(NOW - ageMs).toISOString() : null,
    boundary: [0, 60, 120, 180, 240, 300].map(bearing =>
      offsetPosition(center, 500, bearing)
    ),
  };
}

export function serveCity(cells, place = CHICAGO) {
  api.onGet('/city').reply(200, { place, cells, room_ids: [ROOM_ID] });
}

export async function openCityTab() {
  await pressControl(/^City/);
  fireEvent(screen.getByTestId('city-map'), 'mapReady');
  await waitForCamera();
}

export async function openCity(cells, { place = CHICAGO, ...options } = {}) {
  serveCity(cells, place);
  await renderApp(options);
  await openCityTab();
}

export function publishCell(cell) {
  return triggerEvent(() => socketServer.publish(ROOM_ID, 'city:cell', cell));
}
