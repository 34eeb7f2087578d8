// A Socket.IO client that records received events and disconnects after the test.

import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

export async function connectSocket(url, { user = null, roomIds = [] } = {}) {
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    extraHeaders: user ? { Authorization: `Bearer ${user.token}` } : {},
  });
  onTestFinished(() => void socket.disconnect());

  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  for (const roomId of roomIds)
    await socket.emitWithAck('room:join', { room_id: roomId });

  const listPayloads = name =>
    events.filter(event => event.name === name).map(event => event.payload);

  /** Resolves with the payload of the first event called `name`. */
  async function waitForEvent(name) {
    await expect.poll(() => listPayloads(name).length).toBeGreaterThan(0);
    return listPayloads(name)[0];
  }

  return { socket, listPayloads, waitForEvent };
}
