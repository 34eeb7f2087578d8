// Renders the whole app with a mocked API, socket server and device, and fake timers.
// Importing this file resets all of them before each test.

import { InMemorySocketServer } from '@hereabouts/dev/standIns/inMemorySocketServer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import { AppState } from 'react-native';
import { App } from '../../../App';
import { apiClient } from '../../services/api/apiClient';
import { storedPreferences } from '../../services/storage/preferences';
import { storedUser } from '../../services/storage/storedSession';
import {
  CHICAGO,
  createErrorBody,
  createFeed,
  createFix,
  createUser,
  NOW,
} from './factories';
import { createMockDeviceServices } from './mockDeviceServices';

export const api = new MockAdapter(apiClient);
export let socketServer;
export let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  socketServer = new InMemorySocketServer();
  device = createMockDeviceServices(socketServer.createSocket);

  api.reset();
  api.onGet('/feed').reply(200, createFeed());
  api.onGet('/geocode').reply(200, { place: CHICAGO });
  api.onGet('/follows').reply(200, { follows: [] });
  api.onGet('/me/blocks').reply(200, { users: [] });
  api
    .onGet('/me/notifications')
    .reply(200, { notifications: [], unread_count: 0, next_cursor: null });
  api.onPut('/me/device-token').reply(204);
  api.onDelete('/auth/sessions/current').reply(204);
});

afterEach(() => jest.clearAllTimers());

/** Advances the fake timers by `durationMs`, then flushes chained requests and renders. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < 5; round++)
    await act(() => jest.advanceTimersByTimeAsync(1));
}

async function mountApp() {
  render(<App deviceServices={device} />);
  await advanceTime();
}

/** Renders the app after the location gate, as `user`, or signed out if it is null. */
export async function renderApp({
  user = createUser(),
  preferences = {},
} = {}) {
  await storedPreferences.save({
    hasPassedLocationGate: true,
    hasRequestedLocation: true,
    ...preferences,
  });
  if (user) {
    await device.tokenStorage.saveToken('stored-token');
    await storedUser.save(user);
    api.onGet('/me').reply(200, user);
  }
  await mountApp();
}

/** Unmounts the app and mounts it again with its stored data. */
export async function restartApp() {
  screen.unmount();
  await mountApp();
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pressPostCard(title) {
  fireEvent.press(screen.getByText(title));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Calls `trigger` inside act(), then flushes the resulting requests and renders. */
export async function triggerEvent(trigger) {
  await act(async () => trigger());
  await advanceTime();
}

export function setOnline(isOnline) {
  return triggerEvent(() =>
    device.watchConnectivity.mock.lastCall[0](isOnline)
  );
}

export function setAppState(state) {
  return triggerEvent(() => AppState.addEventListener.mock.lastCall[1](state));
}

export function moveDevice(position) {
  device.location.requestPosition.mockImplementation(async () =>
    createFix(position)
  );
  device.location.getPosition.mockImplementation(async () =>
    createFix(position)
  );
  return triggerEvent(() =>
    device.location.watchPosition.mock.lastCall?.[0](createFix(position))
  );
}

/** The requests sent to `url`, each with its query `params` and JSON `body`. */
export function listRequests(method, url) {
  return api.history[method]
    .filter(request => request.url === url)
    .map(({ params, data, headers }) => ({
      params,
      headers,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    }));
}

/** Returns a promise that never settles, for a request that stays pending. */
export function withholdResponse() {
  return new Promise(() => {});
}

/** Defers the responses of `handler`. The returned function resolves the oldest. */
export function deferResponses(handler) {
  const resolvers = [];
  handler.reply(() => new Promise(resolve => resolvers.push(resolve)));
  return (status, body) =>
    triggerEvent(() => resolvers.shift()([status, body]));
}

/** Makes GET /me respond with 401, and triggers that request. */
export async function expireSession() {
  api.onGet('/me').reply(401, createErrorBody('unauthenticated'));
  await setAppState('background');
  await setAppState('active');
}
