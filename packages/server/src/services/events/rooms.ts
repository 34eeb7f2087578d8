// The ids of socket rooms. Area rooms carry post:* events and city rooms
// city:cell; both are resolution-5 H3 cells.

import { calculateDistanceM, type Position } from '@hereabouts/shared';
import { gridDisk } from 'h3-js';
import { findCell, getCellCenter } from '../places/cells';

type CellRoomType = 'area' | 'city';

const ROOM_RESOLUTION = 5;
// Bounds on the size of a resolution-5 cell anywhere on Earth.
const MIN_ROOM_EDGE_M = 6_000;
const MAX_ROOM_CIRCUMRADIUS_M = 11_000;

export function getCellRoomId(type: CellRoomType, position: Position): string {
  return `${type}:${findCell(position, ROOM_RESOLUTION)}`;
}

export function listCoveringRoomIds(
  type: CellRoomType,
  center: Position,
  radiusM: number
): string[] {
  const ringCount = Math.ceil(radiusM / MIN_ROOM_EDGE_M);
  return gridDisk(findCell(center, ROOM_RESOLUTION), ringCount)
    .filter(
      cell =>
        calculateDistanceM(center, getCellCenter(cell)) <=
        radiusM + MAX_ROOM_CIRCUMRADIUS_M
    )
    .map(cell => `${type}:${cell}`);
}

export function getQuestionRoomId(questionId: string): string {
  return `question:${questionId}`;
}

export function getUserRoomId(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoomId(tokenHash: string): string {
  return `session:${tokenHash}`;
}
