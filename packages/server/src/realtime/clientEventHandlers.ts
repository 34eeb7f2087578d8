// One handler per client event: parse, call one service, return the data.

import {
  closeQuestionRequestSchema,
  createAnswerRequestSchema,
  MAX_ROOMS_PER_SOCKET,
  roomRequestSchema,
  type ClientEventName,
  type ClientEvents,
} from '@hereabouts/shared';
import type { Socket } from 'socket.io';
import { ApiError } from '../services/errors/ApiError';
import { requireAuthor, requireMember } from '../services/auth/permissions';
import { resolveSession } from '../services/auth/sessions';
import type { Dependencies } from '../services/dependencies';
import { createAnswer } from '../services/pulse/createAnswer';
import { closeQuestion } from '../services/pulse/questions';

type ClientEventHandler<Data> = (
  dependencies: Dependencies,
  socket: Socket,
  payload: unknown
) => Promise<Data>;

/** Resolves the session for each event, so that a suspension or ban applies to open sockets. */
async function resolveCaller(dependencies: Dependencies, socket: Socket) {
  const { authorization } = socket.handshake.headers;
  return { session: await resolveSession(dependencies, authorization) };
}

function countPublicRooms(socket: Socket): number {
  return [...socket.rooms].filter(
    roomId => roomRequestSchema.safeParse({ room_id: roomId }).success
  ).length;
}

export const CLIENT_EVENT_HANDLERS: {
  [Name in ClientEventName]: ClientEventHandler<ClientEvents[Name]['response']>;
} = {
  async 'room:join'(_dependencies, socket, payload) {
    const room = roomRequestSchema.parse(payload);
    if (
      !socket.rooms.has(room.room_id) &&
      countPublicRooms(socket) >= MAX_ROOMS_PER_SOCKET
    ) {
      throw new ApiError(
        'room_limit_exceeded',
        `A socket can join at most ${MAX_ROOMS_PER_SOCKET} rooms`
      );
    }

    await socket.join(room.room_id);
    return room;
  },

  async 'room:leave'(_dependencies, socket, payload) {
    const room = roomRequestSchema.parse(payload);

    await socket.leave(room.room_id);
    return room;
  },

  async 'answer:new'(dependencies, socket, payload) {
    const author = requireMember(await resolveCaller(dependencies, socket));
    const answer = createAnswerRequestSchema.parse(payload);

    return createAnswer(dependencies, author, answer);
  },

  async 'question:close'(dependencies, socket, payload) {
    const author = requireAuthor(await resolveCaller(dependencies, socket));
    const { question_id } = closeQuestionRequestSchema.parse(payload);

    return closeQuestion(dependencies, author, question_id);
  },
};
