import { getRegionAround, normalizeRegion } from '../mapRegion';

describe('getRegionAround', () => {
  it('spans the diameter from south to north', () => {
    const region = getRegionAround({ lat: 60, lng: 10 }, 1_000);

    expect(region.latitudeDelta).toBeCloseTo(0.018, 4);
  });

  it('spans twice as many degrees of longitude at latitude 60', () => {
    const region = getRegionAround({ lat: 60, lng: 10 }, 1_000);

    expect(region.longitudeDelta).toBeCloseTo(0.036, 4);
  });
});

describe('normalizeRegion across the antimeridian', () => {
  it('corrects the negative longitudeDelta of Android', () => {
    expect(normalizeRegion({ longitude: 179.5, longitudeDelta: -358 })).toEqual(
      { longitude: 179.5, longitudeDelta: 2 }
    );
  });

  it('wraps the longitude of iOS', () => {
    expect(normalizeRegion({ longitude: 180.5, longitudeDelta: 2 })).toEqual({
      longitude: -179.5,
      longitudeDelta: 2,
    });
  });
});
