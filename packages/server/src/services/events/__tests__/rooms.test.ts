import { NEAREST_POST_COUNT, offsetPosition } from '@hereabouts/shared';
import fc from 'fast-check';
import { getPentagons } from 'h3-js';
import { expect, it } from 'vitest';
import { getCellCenter } from '../../places/cells';
import {
  getCityRoomId,
  listAreaRoomIdsAt,
  listAreaRoomIdsWithin,
  listCityRoomIds,
} from '../rooms';

const bearingArbitrary = fc.nat(359);

// H3 cells are smallest beside a pentagon and largest far from one.
const centerArbitrary = fc
  .tuple(
    fc.constantFrom(...getPentagons(5).map(getCellCenter)),
    fc.oneof(fc.nat(50_000), fc.nat(4_500_000)),
    bearingArbitrary
  )
  .map(([pentagon, distanceM, bearing]) =>
    offsetPosition(pentagon, distanceM, bearing)
  );

function assertWorldwide(assertion) {
  fc.assert(fc.property(centerArbitrary, bearingArbitrary, assertion), {
    seed: 1,
    numRuns: 2_000,
  });
}

function listCommonRoomIds(center, radiusM, eventPosition) {
  const joinedRoomIds = listAreaRoomIdsWithin(center, radiusM);
  return listAreaRoomIdsAt(eventPosition).filter(roomId =>
    joinedRoomIds.includes(roomId)
  );
}

it.each([600, 1_000, 3_000, 5_000, 10_000])(
  'covers the edge of a %i m radius with one room anywhere on Earth',
  radiusM => {
    assertWorldwide((center, bearing) => {
      const edge = offsetPosition(center, radiusM, bearing);

      expect(listCommonRoomIds(center, radiusM, edge)).toHaveLength(1);
    });
  }
);

it.each([
  [1_000, 4_200],
  [3_000, 6_200],
  [10_000, 18_300],
])('excludes from a %i m radius an event %i m away', (radiusM, distanceM) => {
  assertWorldwide((center, bearing) => {
    const position = offsetPosition(center, distanceM, bearing);

    expect(listCommonRoomIds(center, radiusM, position)).toEqual([]);
  });
});

it('includes the room of a position 20 km away in listCityRoomIds anywhere on Earth', () => {
  assertWorldwide((center, bearing) => {
    const edge = offsetPosition(center, 20_000, bearing);

    expect(listCityRoomIds(center)).toContain(getCityRoomId(edge));
  });
});

it.each([3_000, 10_000])(
  'fits two %i m areas, the nearest posts, the city, a post and a question in 100 rooms',
  radiusM => {
    assertWorldwide(center => {
      const roomCount =
        2 * listAreaRoomIdsWithin(center, radiusM).length +
        NEAREST_POST_COUNT +
        listCityRoomIds(center).length +
        2;

      expect(roomCount).toBeLessThanOrEqual(100);
    });
  }
);
