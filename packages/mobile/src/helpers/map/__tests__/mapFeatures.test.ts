import { offsetPosition } from '@hereabouts/shared';
import { CITY_CENTER, offsetNorth } from '../../../__tests__/support/factories';
import {
  createDensePins,
  createPin,
} from '../../../__tests__/support/mapFactories';
import { chooseMapFeatures } from '../mapFeatures';

/** A 430 by 932 point viewport. At zoom 13 a point is 14 m. */
function createViewport({ zoom = 13, center = CITY_CENTER } = {}) {
  const longitudeDelta = (430 * 360) / (256 * 2 ** zoom);
  return { center, longitudeDelta, width: 430, height: 932 };
}

function createPinAt(northM) {
  return createPin({ position: offsetNorth(CITY_CENTER, northM) });
}

function listMarkers(pins, viewport = createViewport(), selectedIds = []) {
  const { markers } = chooseMapFeatures(pins, viewport, new Set(selectedIds));
  return markers.map(({ kind, pins }) => `${kind} of ${pins.length}`).sort();
}

describe('clusters', () => {
  const pins = [createPinAt(0), createPinAt(100), createPinAt(200)];

  it('merges pins that would overlap', () => {
    expect(listMarkers(pins)).toEqual(['cluster of 3']);
  });

  it('returns 3 separate pins at zoom 17', () => {
    expect(listMarkers(pins, createViewport({ zoom: 17 }))).toEqual([
      'pin of 1',
      'pin of 1',
      'pin of 1',
    ]);
  });

  it('excludes the selected pin from its cluster', () => {
    expect(listMarkers(pins, createViewport(), [pins[0].id])).toEqual([
      'cluster of 2',
      'pin of 1',
    ]);
  });
});

describe('sensitive posts', () => {
  const sensitivePin = createPin({ is_sensitive: true });

  it('share one area when they share a cell', () => {
    const pins = [sensitivePin, createPin({ is_sensitive: true })];

    expect(listMarkers(pins)).toEqual(['area of 2']);
  });

  it('do not become a pin when selected', () => {
    expect(
      listMarkers([sensitivePin], createViewport(), [sensitivePin.id])
    ).toEqual(['area of 1']);
  });

  it('keep their circle and move their label away from a pin', () => {
    const features = chooseMapFeatures(
      [sensitivePin, createPinAt(-100)],
      createViewport({ zoom: 15 })
    );

    expect(features).toMatchObject({
      markers: [
        { kind: 'pin' },
        { labelPosition: { lat: expect.closeTo(41.905, 3) } },
      ],
      circles: [{ pins: [sensitivePin] }],
    });
  });

  it.each([8, 10, 12])(
    'are 7 circles and no marker for 7 cells at zoom %i',
    zoom => {
      const pins = [-3, -2, -1, 0, 1, 2, 3].map(index =>
        createPin({
          is_sensitive: true,
          position: offsetNorth(CITY_CENTER, index * 920),
        })
      );

      const { circles, markers } = chooseMapFeatures(
        pins,
        createViewport({ zoom })
      );

      expect([circles.length, markers.length]).toEqual([7, 0]);
    }
  );

  it('keep their circle when only its edge is on screen', () => {
    const center = offsetNorth(CITY_CENTER, 590);

    const features = chooseMapFeatures(
      [sensitivePin],
      createViewport({ zoom: 19, center })
    );

    expect(features).toMatchObject({
      markers: [],
      circles: [{ pins: [sensitivePin] }],
    });
  });
});

describe('the viewport', () => {
  it('omits a pin 9.5 km from its center', () => {
    const pin = createPin({ position: offsetPosition(CITY_CENTER, 9_500, 90) });

    expect(listMarkers([pin])).toEqual([]);
  });

  it('includes both sides of the antimeridian', () => {
    const pins = [179.99, -179.99].map(lng =>
      createPin({ position: { lat: 0, lng } })
    );
    const viewport = createViewport({ center: { lat: 0, lng: 179.999 } });

    expect(listMarkers(pins, viewport)).toEqual(['pin of 1', 'pin of 1']);
  });
});

describe.each([0, 10, 50, 100])(
  '2,000 posts, %i%% sensitive',
  sensitivePercent => {
    const zooms = Array.from({ length: 41 }, (_, index) => 1 + index / 2);

    it.each([1_000, 10_000])(
      'within %i m produce at most 99 markers at any zoom',
      radiusM => {
        const pins = createDensePins({ radiusM, sensitivePercent });

        const counts = zooms.map(zoom => {
          const { markers } = chooseMapFeatures(
            pins,
            createViewport({ zoom }),
            new Set([pins[0].id])
          );
          return markers.length;
        });

        expect(Math.max(...counts)).toBeLessThanOrEqual(99);
      }
    );

    it('each belong to exactly one circle, pin or cluster while all are on screen', () => {
      const pins = createDensePins({ radiusM: 3_000, sensitivePercent });

      const { markers, circles } = chooseMapFeatures(pins, createViewport());

      const postIds = [
        ...markers.filter(marker => marker.kind !== 'area'),
        ...circles,
      ].flatMap(group => group.pins.map(pin => pin.id));
      expect([postIds.length, new Set(postIds).size]).toEqual([2_000, 2_000]);
    });
  }
);
