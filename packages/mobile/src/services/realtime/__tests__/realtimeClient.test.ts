import { InMemorySocketServer } from '@hereabouts/dev/standIns/inMemorySocketServer';
import { createRealtimeClient } from '../realtimeClient';

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = new InMemorySocketServer();
});

afterEach(() => jest.clearAllTimers());

async function connectClient() {
  const client = createRealtimeClient(server.createSocket(null));
  client.openConnection({
    onMissedEvents: jest.fn(),
    onUnauthenticated: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(0);
  return client;
}

async function subscribeToRooms(client, subscriberId, roomIds) {
  const refetch = jest.fn(() => Date.now());
  client.setSubscription(subscriberId, { roomIds, refetch });
  await jest.advanceTimersByTimeAsync(0);
  return refetch;
}

it('spreads the refetches of 200 clients over more than 5 s after a restart', async () => {
  const refetches = [];
  for (let index = 0; index < 200; index++)
    refetches.push(
      await subscribeToRooms(await connectClient(), 'feed', ['area:1'])
    );

  server.stop();
  server.restart();
  await jest.advanceTimersByTimeAsync(10_000);

  const times = refetches.map(refetch => refetch.mock.results[1].value);
  expect(Math.max(...times) - Math.min(...times)).toBeGreaterThan(5_000);
});

it('emits room:leave and then room:join for the changed rooms only', async () => {
  const client = await connectClient();
  await subscribeToRooms(client, 'feed', ['area:1', 'area:2']);

  await subscribeToRooms(client, 'feed', ['area:2', 'area:3']);

  expect(server.receivedEvents.slice(2)).toEqual([
    { name: 'room:leave', request: { room_id: 'area:1' } },
    { name: 'room:join', request: { room_id: 'area:3' } },
  ]);
});

it('refetches a subscriber whose room another one joined while it was loading', async () => {
  const client = await connectClient();
  await subscribeToRooms(client, 'map', []);
  await subscribeToRooms(client, 'feed', ['area:1']);

  const refetch = await subscribeToRooms(client, 'map', ['area:1']);

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('does not refetch a subscriber whose room was joined before it started loading', async () => {
  const client = await connectClient();
  await subscribeToRooms(client, 'feed', ['area:1']);
  await subscribeToRooms(client, 'map', []);

  const refetch = await subscribeToRooms(client, 'map', ['area:1']);

  expect(refetch).not.toHaveBeenCalled();
});

it('refetches a subscriber whose room was joined again while it was loading', async () => {
  const client = await connectClient();
  await subscribeToRooms(client, 'feed', ['area:1']);
  await subscribeToRooms(client, 'map', []);
  server.stop();
  server.restart();

  const refetch = await subscribeToRooms(client, 'map', ['area:1']);

  expect(refetch).toHaveBeenCalledTimes(1);
});
