// Helpers that open the Map tab and fire the native map's events.

import { fireEvent, screen } from '@testing-library/react-native';
import { toLatLng } from '../../helpers/map/mapRegion';
import { createFeed } from './factories';
import { createMapResponse } from './mapFactories';
import { advanceTime, api, device, pressControl, renderApp } from './testApp';

const CAMERA_DELAY_MS = 100;

export function servePosts(posts, mapFields = {}) {
  api.onGet('/map').reply(200, createMapResponse(posts, mapFields));
  api.onGet('/feed').reply(200, createFeed({ posts }));
  for (const post of posts) api.onGet(`/posts/${post.id}`).reply(200, post);
}

export function waitForCamera() {
  return advanceTime(CAMERA_DELAY_MS);
}

export async function fireMapEvent(name, ...eventArguments) {
  fireEvent(screen.getByTestId('post-map'), name, ...eventArguments);
  await waitForCamera();
}

export async function openMap(options = {}) {
  await renderApp(options);
  await pressControl(/^Map/);
  await fireMapEvent('mapReady');
}

export function reportRegion(center, { isGesture, longitudeDelta = 0.08 }) {
  return fireMapEvent(
    'regionChangeComplete',
    { ...toLatLng(center), latitudeDelta: 0.06, longitudeDelta },
    { isGesture }
  );
}

export function panMap(center) {
  return reportRegion(center, { isGesture: true });
}

/** Fires `press` on the marker and then on the map, as the native map does. */
export async function pressMarker(label) {
  const event = { nativeEvent: { action: 'marker-press' } };
  fireEvent.press(screen.getByLabelText(label), event);
  await fireMapEvent('press', event);
}

export function getCameraRegion() {
  return device.map.animateToRegion.mock.lastCall[0];
}
