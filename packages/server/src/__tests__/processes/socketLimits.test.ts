import { describe, expect, it } from 'vitest';
import { startServerWithUser } from '../support/deployment';
import { openRawWebSocket } from '../support/loopback';
import { connectSocket } from '../support/testSocket';

/** Encodes a client WebSocket frame with a zero mask. `text` must be under 126 bytes. */
function encodeTextFrame(text) {
  const header = [0x81, 0x80 | text.length, 0, 0, 0, 0];
  return Buffer.concat([Buffer.from(header), Buffer.from(text)]);
}

function connectSockets(server, user, socketCount) {
  return Promise.all(
    Array.from({ length: socketCount }, () =>
      connectSocket(server.url, { user })
    )
  );
}

function getHandshakeResult(server, user = null) {
  return connectSocket(server.url, { user }).then(
    () => 'connected',
    error => error.message
  );
}

describe('a user with 32 sockets', () => {
  it('receives rate_limited for the 33rd', async () => {
    const { server, user } = await startServerWithUser();
    await connectSockets(server, user, 32);

    expect(await getHandshakeResult(server, user)).toBe('rate_limited');
  });

  it('can connect after closing one', async () => {
    const { server, user } = await startServerWithUser();
    const [{ socket }] = await connectSockets(server, user, 32);

    socket.disconnect();

    await expect.poll(() => getHandshakeResult(server, user)).toBe('connected');
  });
});

describe('an address at SOCKET_LIMIT_PER_ADDRESS', () => {
  const variables = { SOCKET_LIMIT_PER_ADDRESS: 2 };

  it('receives rate_limited for another signed-out socket', async () => {
    const { server } = await startServerWithUser(variables);
    await connectSockets(server, null, 2);

    expect(await getHandshakeResult(server)).toBe('rate_limited');
  });

  it('can connect a signed-in socket', async () => {
    const { server, user } = await startServerWithUser(variables);
    await connectSockets(server, null, 2);

    expect(await getHandshakeResult(server, user)).toBe('connected');
  });
});

describe('260 events that wait for the database', () => {
  it('receive rate_limited after the 256th', async () => {
    const { database, server, user } = await startServerWithUser();
    const { socket } = await connectSocket(server.url, { user });
    const codes = [];
    await database.lockTable('sessions', 'access exclusive');

    for (let index = 0; index < 260; index++)
      socket.emit('answer:new', {}, ({ error }) => codes.push(error.code));

    await expect.poll(() => codes).toEqual(Array(4).fill('rate_limited'));
  });
});

describe('a client that never reads', () => {
  it('is disconnected while it sends events', async () => {
    const { server } = await startServerWithUser();
    const socket = await openRawWebSocket(server.port);
    let receivedText = '';
    socket.on('data', bytes => (receivedText += bytes));
    socket.write(encodeTextFrame('40'));
    await expect.poll(() => receivedText).toContain('40{"sid"');

    // The replies exceed the kernel's socket buffers.
    const frame = encodeTextFrame('421["unknown"]');
    socket.pause().write(Buffer.alloc(frame.length * 200_000, frame));

    await expect
      .poll(() => server.output.stdout, { timeout: 45_000 })
      .toContain('Closing a socket that does not read');
  });
});

describe('a WebSocket connection without a Socket.IO handshake', () => {
  it('gets a close frame after CLIENT_TIMEOUT_MS', async () => {
    const { server } = await startServerWithUser({ CLIENT_TIMEOUT_MS: 1_000 });
    const socket = await openRawWebSocket(server.port);
    let receivedHex = '';

    socket.on('data', bytes => (receivedHex += bytes.toString('hex')));

    await expect.poll(() => receivedHex).toMatch(/8800$/);
  });
});
