import { describe, expect, it } from 'vitest';
import {
  areaQuerySchema,
  optionalPositionQuerySchema,
  positionQuerySchema,
} from '../position';

describe('positionQuerySchema', () => {
  it('accepts latitude 0 and longitude 0', () => {
    expect(positionQuerySchema.parse({ lat: '0', lng: '0' })).toEqual({
      lat: 0,
      lng: 0,
    });
  });

  it('accepts the exponent notation 1e-7', () => {
    expect(positionQuerySchema.parse({ lat: '1e-7', lng: '0' }).lat).toBe(1e-7);
  });

  it.each(['', ' ', 'NaN', 'Infinity', '91', '41,9', undefined])(
    'rejects lat=%s',
    lat => {
      const result = positionQuerySchema.safeParse({ lat, lng: '0' });

      expect(result.error.issues[0].path).toEqual(['lat']);
    }
  );
});

describe('optionalPositionQuerySchema', () => {
  it('returns null without lat and lng', () => {
    expect(optionalPositionQuerySchema.parse({})).toBeNull();
  });

  it('rejects lat without lng', () => {
    const result = optionalPositionQuerySchema.safeParse({ lat: '41.9' });

    expect(result.error.issues[0].path).toEqual(['lng']);
  });
});

describe('areaQuerySchema', () => {
  it('rejects a radius other than 1, 3, 5 or 10 km', () => {
    const result = areaQuerySchema.safeParse({
      lat: '0',
      lng: '0',
      radius_km: '2',
    });

    expect(result.error.issues[0].path).toEqual(['radius_km']);
  });
});
