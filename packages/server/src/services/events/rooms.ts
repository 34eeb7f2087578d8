// The ids of socket rooms. Area rooms receive the events about a position, and
// city rooms receive city:cell. Both are H3 cells.

import {
  calculateDistanceM,
  CITY_RADIUS_M,
  type Position,
} from '@hereabouts/shared';
import { gridDisk } from 'h3-js';
import { getCellShape } from '../city/cellShapes';
import { findCell } from '../places/cells';

interface RoomGrid {
  type: 'area' | 'city';
  resolution: number;
  /** A lower bound on the edge of a hexagon of `resolution` anywhere on Earth. */
  minEdgeM: number;
}

const FINE_AREA_GRID: RoomGrid = {
  type: 'area',
  resolution: 7,
  minEdgeM: 1_000,
};
const COARSE_AREA_GRID: RoomGrid = {
  type: 'area',
  resolution: 6,
  minEdgeM: 2_600,
};
const CITY_GRID: RoomGrid = {
  type: 'city',
  resolution: 5,
  minEdgeM: 6_900,
};

// A larger radius would take too many of a socket's MAX_ROOMS_PER_SOCKET rooms.
const MAX_FINE_GRID_RADIUS_M = 3_000;

function getRoomId({ type, resolution }: RoomGrid, position: Position): string {
  return `${type}:${findCell(position, resolution)}`;
}

function listCoveringRoomIds(
  { type, resolution, minEdgeM }: RoomGrid,
  center: Position,
  radiusM: number
): string[] {
  return gridDisk(findCell(center, resolution), Math.ceil(radiusM / minEdgeM))
    .filter(cell => {
      const shape = getCellShape(cell);
      return (
        calculateDistanceM(center, shape.center) <=
        radiusM + shape.circumradiusM
      );
    })
    .map(cell => `${type}:${cell}`);
}

/** The FINE_AREA_GRID room that contains `position`. */
export function getAreaRoomId(position: Position): string {
  return getRoomId(FINE_AREA_GRID, position);
}

/** The rooms to which an event about `position` is published. */
export function listAreaRoomIdsAt(position: Position): string[] {
  return [FINE_AREA_GRID, COARSE_AREA_GRID].map(grid =>
    getRoomId(grid, position)
  );
}

/** The rooms that receive every event within `radiusM` of `center`. */
export function listAreaRoomIdsWithin(
  center: Position,
  radiusM: number
): string[] {
  const grid =
    radiusM <= MAX_FINE_GRID_RADIUS_M ? FINE_AREA_GRID : COARSE_AREA_GRID;
  return listCoveringRoomIds(grid, center, radiusM);
}

export function getCityRoomId(position: Position): string {
  return getRoomId(CITY_GRID, position);
}

export function listCityRoomIds(center: Position): string[] {
  return listCoveringRoomIds(CITY_GRID, center, CITY_RADIUS_M);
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
