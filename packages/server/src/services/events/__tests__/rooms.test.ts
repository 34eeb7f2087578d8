import { offsetPosition } from '@hereabouts/shared';
import fc from 'fast-check';
import { getPentagons } from 'h3-js';
import { expect, it } from 'vitest';
import { getCellCenter } from '../../places/cells';
import { getCellRoomId, listCoveringRoomIds } from '../rooms';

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

it.each([600, 1_000, 3_000, 5_000, 10_000, 20_000])(
  'covers the edge of a %i m radius anywhere on Earth',
  radiusM => {
    fc.assert(
      fc.property(centerArbitrary, bearingArbitrary, (center, bearing) => {
        const edge = offsetPosition(center, radiusM, bearing);

        expect(listCoveringRoomIds('area', center, radiusM)).toContain(
          getCellRoomId('area', edge)
        );
      }),
      { seed: 1, numRuns: 2_000 }
    );
  }
);
