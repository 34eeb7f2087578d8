import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { watchReachability } from '../../services/network';
import { watchConnection } from '../connection';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);

const server = new MockAdapter(axios);
const onHealthCheck = () => server.onHead('https://api.example.org/health');
let reportedStates;
let stopWatch;

async function emitNetworkState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  server.reset();
  onHealthCheck().reply(200);
  reportedStates = [];
  stopWatch = watchReachability(
    'https://api.example.org',
    watchConnection,
    isOnline => reportedStates.push(isOnline)
  );
});

afterEach(() => stopWatch());

it('disables the reachability check of NetInfo', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false
  );
});

it.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('with a healthy server, maps %j to isOnline %s', async (state, expected) => {
  await emitNetworkState(state);

  expect(reportedStates).toEqual([expected]);
});

it.each([
  [429, true],
  [503, false],
])('maps a /health status of %i to isOnline %s', async (status, expected) => {
  onHealthCheck().reply(status);

  await emitNetworkState({ isConnected: true, isInternetReachable: true });

  expect(reportedStates).toEqual([expected]);
});

it('repeats the /health request 5 s after a network error', async () => {
  onHealthCheck().networkError();
  await emitNetworkState({ isConnected: true });
  onHealthCheck().reply(200);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(reportedStates).toEqual([false, true]);
});

it('stops polling when the connection is lost', async () => {
  await emitNetworkState({ isConnected: true });
  await emitNetworkState({ isConnected: false });

  await jest.advanceTimersByTimeAsync(120_000);

  expect(reportedStates).toEqual([true, false]);
});
