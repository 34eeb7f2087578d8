import { InMemorySocketServer } from '@hereabouts/dev/standIns/inMemorySocketServer';
import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { watchReachability } from '../../services/network';
import { createRealtimeClient } from '../../services/realtime/realtimeClient';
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

describe('with a connected socket', () => {
  let socket;
  let closeConnection;

  beforeEach(async () => {
    await emitNetworkState({ isConnected: true });
    socket = new InMemorySocketServer().createSocket(null);
    closeConnection = createRealtimeClient(socket).openConnection({
      onMissedEvents: jest.fn(),
    });
    server.resetHistory();
    onHealthCheck().networkError();
  });

  afterEach(() => closeConnection());

  it('sends no /health request in 10 minutes', async () => {
    await jest.advanceTimersByTimeAsync(600_000);

    expect(server.history.head).toEqual([]);
  });

  it('reports offline at once after a change to a network that blocks /health', async () => {
    await emitNetworkState({ isConnected: true });

    expect(reportedStates).toEqual([true, false]);
  });

  it('reports offline at once after a ping timeout', async () => {
    socket.dropConnection('ping timeout');

    await jest.advanceTimersByTimeAsync(0);

    expect(reportedStates).toEqual([true, false]);
  });

  it('reports offline within 60 s after the server stops', async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    socket.dropConnection('transport close');

    await jest.advanceTimersByTimeAsync(60_000);

    expect(reportedStates).toEqual([true, false]);
  });

  it('sends no /health request during a server restart of 5 s', async () => {
    socket.dropConnection('transport close');
    await jest.advanceTimersByTimeAsync(5_000);
    socket.connect();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.history.head).toEqual([]);
  });
});
