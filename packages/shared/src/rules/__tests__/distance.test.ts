import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateDisplayDistanceM,
  calculateDistanceM,
  offsetPosition,
  roundStoredDistanceM,
  wrapLongitude,
} from '../distance';

const ORIGIN = { lat: 0, lng: 0 };

describe('calculateDistanceM', () => {
  it('measures 111,195 m for one degree of latitude', () => {
    expect(calculateDistanceM(ORIGIN, { lat: 1, lng: 0 })).toBeCloseTo(
      111_195,
      0
    );
  });

  it('measures across the antimeridian', () => {
    const distanceM = calculateDistanceM(
      { lat: 0, lng: 179.999 },
      { lat: 0, lng: -179.999 }
    );

    expect(distanceM).toBeCloseTo(222, 0);
  });
});

describe('offsetPosition', () => {
  it('returns a valid position at the given distance', () => {
    const originArbitrary = fc.record({
      lat: fc.integer({ min: -89, max: 89 }),
      lng: fc.integer({ min: -180, max: 180 }),
    });

    fc.assert(
      fc.property(
        originArbitrary,
        fc.nat(500_000),
        fc.nat(359),
        (origin, distanceM, bearingDegrees) => {
          const position = offsetPosition(origin, distanceM, bearingDegrees);

          expect(calculateDistanceM(origin, position)).toBeCloseTo(
            distanceM,
            1
          );
          expect(Math.abs(position.lng)).toBeLessThanOrEqual(180);
        }
      ),
      { seed: 1 }
    );
  });
});

describe('wrapLongitude', () => {
  it.each([
    [-87.5, -87.5],
    [181, -179],
    [-181, 179],
    [180, -180],
    [725, 5],
  ])('maps %d to %d', (lng, expected) => {
    expect(wrapLongitude(lng)).toBe(expected);
  });
});

describe('calculateDisplayDistanceM', () => {
  function measureFrom(distanceM, { is_sensitive }) {
    return calculateDisplayDistanceM(offsetPosition(ORIGIN, distanceM, 0), {
      display_lat: 0,
      display_lng: 0,
      is_sensitive,
    });
  }

  it('rounds to the meter for a post that is not sensitive', () => {
    expect(measureFrom(412.4, { is_sensitive: false })).toBe(412);
  });

  it.each([
    [0, 500],
    [499, 500],
    [501, 1_000],
    [2_250, 2_500],
  ])('rounds %i m up to %i m for a sensitive post', (distanceM, expected) => {
    expect(measureFrom(distanceM, { is_sensitive: true })).toBe(expected);
  });
});

describe('roundStoredDistanceM', () => {
  it.each([
    [0, 0],
    [0.1, 100],
    [100, 100],
    [1_901, 2_000],
  ])('rounds %d m up to %i m', (distanceM, expected) => {
    expect(roundStoredDistanceM(distanceM)).toBe(expected);
  });
});
