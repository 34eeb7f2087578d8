import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../__tests__/support/factories';
import {
  baseUrl,
  dependencies,
  selectRows,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import {
  createScenario,
  EVENT_PAYLOADS,
} from '../../__tests__/support/validRequests';
import { hashToken } from '../../services/auth/hashes';
import { getSessionRoomId, getUserRoomId } from '../../services/events/rooms';

const ROOM = { room_id: 'area:852664cbfffffff' };

async function getErrorCode(socket, eventName, ...args) {
  return (await socket.emitWithAck(eventName, ...args)).error?.code;
}

function countRoomMembers(roomId) {
  return dependencies.socketServer.sockets.adapter.rooms.get(roomId).size;
}

describe('the handshake', () => {
  it('rejects an invalid token with the error code as the message', async () => {
    const connection = connectSocket(baseUrl, { user: { token: 'unknown' } });

    await expect(connection).rejects.toMatchObject({
      message: 'unauthenticated',
      data: { error: { code: 'unauthenticated' } },
    });
  });
});

describe('a malformed event', () => {
  it.each(Object.keys(EVENT_PAYLOADS))(
    'fails validation when %s has no payload',
    async eventName => {
      const user = await createUser();
      const { socket } = await connectSocket(baseUrl, { user });

      expect(await getErrorCode(socket, eventName)).toBe('validation_failed');
    }
  );

  it.each(['room:jion', 'post:state', 'constructor', 'error', 7])(
    'returns not_found for the event name %s',
    async eventName => {
      const { socket } = await connectSocket(baseUrl);

      expect(await getErrorCode(socket, eventName, ROOM)).toBe('not_found');
    }
  );

  it('omits an unknown event name from the error message', async () => {
    const { socket } = await connectSocket(baseUrl);

    const { error } = await socket.emitWithAck('x'.repeat(30_000));

    expect(error.message).toBe('No handler for this event name');
  });

  it('does not break the socket if it has no acknowledgment callback', async () => {
    const { socket } = await connectSocket(baseUrl);

    socket.emit('room:join', null, 'surplus');

    expect(await socket.emitWithAck('room:join', ROOM)).toEqual({ data: ROOM });
  });

  it.each([
    ['an undecodable packet', '2[not json'],
    ['a message over 32 KB', `2["room:join","${'x'.repeat(32_768)}"]`],
  ])('closes only the socket that sent %s', async (_name, packet) => {
    const { socket } = await connectSocket(baseUrl);
    const { socket: otherSocket } = await connectSocket(baseUrl);

    socket.io.engine.write(packet);
    await once(socket, 'disconnect');

    expect(await getErrorCode(otherSocket, 'room:join', ROOM)).toBeUndefined();
  });
});

describe('an unauthorized event', () => {
  it.each([
    ['unauthenticated', () => null],
    ['handle_required', () => createUser({ handle: null })],
    ['account_suspended', () => createUser({ suspended_until: '2026-07-01' })],
  ])('returns %s and stores no answer', async (code, createSender) => {
    const answer = EVENT_PAYLOADS['answer:new'](await createScenario());
    const user = await createSender();
    const { socket } = await connectSocket(baseUrl, { user });

    expect(await getErrorCode(socket, 'answer:new', answer)).toBe(code);
    expect(await selectRows('answers')).toEqual([]);
  });

  it('returns forbidden for question:close from another user', async () => {
    const { neighbor, question } = await createScenario();
    const { socket } = await connectSocket(baseUrl, { user: neighbor });

    const code = await getErrorCode(socket, 'question:close', {
      question_id: question.id,
    });

    expect(code).toBe('forbidden');
    expect(await selectRows('questions')).toMatchObject([
      { closes_at: new Date(question.closes_at) },
    ]);
  });

  it('returns unauthenticated if the session was deleted after the handshake', async () => {
    const scenario = await createScenario();
    const answer = EVENT_PAYLOADS['answer:new'](scenario);
    const { socket } = await connectSocket(baseUrl, { user: scenario.user });

    await dependencies.database.deleteFrom('sessions').execute();

    expect(await getErrorCode(socket, 'answer:new', answer)).toBe(
      'unauthenticated'
    );
  });
});

describe('rooms', () => {
  it.each([
    ['a user', user => getUserRoomId(user.id)],
    ['a session', user => getSessionRoomId(hashToken(user.token))],
    ['a socket', (_user, socket) => socket.id],
  ])('rejects the private room of %s', async (_name, getRoomId) => {
    const user = await createUser();
    const owner = await connectSocket(baseUrl, { user });
    const roomId = getRoomId(user, owner.socket);
    const { socket } = await connectSocket(baseUrl);

    const code = await getErrorCode(socket, 'room:join', { room_id: roomId });

    expect(code).toBe('validation_failed');
    expect(countRoomMembers(roomId)).toBe(1);
  });

  it('rejects the 101st room until the socket leaves one', async () => {
    const roomIds = Array.from(
      { length: 100 },
      (_, index) => `area:${String(index).padStart(15, '0')}`
    );
    const user = await createUser();
    const { socket } = await connectSocket(baseUrl, { user, roomIds });

    const codeWhenFull = await getErrorCode(socket, 'room:join', ROOM);
    await socket.emitWithAck('room:leave', { room_id: roomIds[99] });

    expect(codeWhenFull).toBe('room_limit_exceeded');
    expect(await getErrorCode(socket, 'room:join', ROOM)).toBeUndefined();
  });
});
