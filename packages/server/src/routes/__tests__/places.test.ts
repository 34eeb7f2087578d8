import { beforeAll, describe, expect, it } from 'vitest';
import { CITY_CENTER } from '../../__tests__/support/factories';
import { dependencies, requestAs } from '../../__tests__/support/testServer';
import { createDatabaseGazetteer } from '../../services/places/gazetteer';
import { loadGazetteer } from '../../services/places/loadGazetteer';

const GAZETTEER_LOAD_TIMEOUT_MS = 600_000;

// Loading is slow, so every test of the real gazetteer is in this file.
beforeAll(async () => {
  await loadGazetteer(dependencies.database);
  Object.assign(
    dependencies.gazetteer,
    createDatabaseGazetteer(dependencies.database)
  );
}, GAZETTEER_LOAD_TIMEOUT_MS);

async function searchPlaces(q, origin = {}) {
  const response = await requestAs()
    .get('/places')
    .query({ q, ...origin })
    .expect(200);
  return response.body.places.map(place => `${place.name}, ${place.region}`);
}

async function reverseGeocode(position) {
  const response = await requestAs()
    .get('/geocode')
    .query(position)
    .expect(200);
  return response.body.place;
}

describe('place search', () => {
  it.each([
    ['munchen', 'Munich, Bavaria'],
    ['München', 'Munich, Bavaria'],
    ['muenchen', 'Munich, Bavaria'],
    ['MUNICH', 'Munich, Bavaria'],
    ['東京', 'Tokyo, Tokyo'],
    ['Москва', 'Moscow, Moscow'],
    ['القاهرة', 'Cairo, Cairo'],
    ['  chicago ', 'Chicago, Illinois'],
    ['chic', 'Chicago, Illinois'],
    ['new york', 'New York City, New York'],
    ['nyc', 'New York City, New York'],
    ['san fran', 'San Francisco, California'],
    ['sao paulo', 'São Paulo, São Paulo'],
    ['st louis', 'St. Louis, Missouri'],
    ['saint louis', 'St. Louis, Missouri'],
    ['ft. worth', 'Fort Worth, Texas'],
    ['tromso', 'Tromsø, Troms'],
    ['winston salem', 'Winston-Salem, North Carolina'],
    ['springfield, il', 'Springfield, Illinois'],
    ['springfield illinois', 'Springfield, Illinois'],
    ['portland, me', 'Portland, Maine'],
    ['paris texas', 'Paris, Texas'],
    ['london, canada', 'London, Ontario'],
    ['london uk', 'London, England'],
    ['vancouver bc', 'Vancouver, British Columbia'],
    ['Chicago, IL 60622, USA', 'Chicago, Illinois'],
    ['london', 'London, England'],
  ])('finds %j as %s', async (query, expectedPlace) => {
    const [firstPlace] = await searchPlaces(query);

    expect(firstPlace).toBe(expectedPlace);
  });

  it('prefers the namesake near the viewer', async () => {
    const [firstPlace] = await searchPlaces('portland', {
      lat: 43.7,
      lng: -70.3,
    });

    expect(firstPlace).toBe('Portland, Maine');
  });

  it.each(['s', 'sa'])('suggests 10 places for %j', async query => {
    expect(await searchPlaces(query)).toHaveLength(10);
  });

  it.each(['%', '_', '%%', "'; --", '\\', '🌮', 'zzzzqqq'])(
    'finds nothing for %j',
    async query => {
      expect(await searchPlaces(query)).toEqual([]);
    }
  );

  it.each(['', '   ', 'a\0b', 'a'.repeat(101)])('refuses q=%j', async q => {
    const response = await requestAs().get('/places').query({ q });

    expect(response.body.error.fields).toHaveProperty('q');
  });
});

describe('reverse geocoding', () => {
  it('names the city, not the neighbourhood', async () => {
    expect(await reverseGeocode(CITY_CENTER)).toEqual({
      name: 'Chicago',
      region: 'Illinois',
      country_code: 'US',
      lat: 41.85003,
      lng: -87.65005,
    });
  });

  it.each([
    ['Evanston', { lat: 42.045, lng: -87.688 }],
    ['London', { lat: 51.539, lng: -0.143 }],
    ['Paris', { lat: 48.858, lng: 2.294 }],
    ['Sydney', { lat: -33.891, lng: 151.277 }],
  ])('names %s', async (expectedName, position) => {
    expect((await reverseGeocode(position)).name).toBe(expectedName);
  });

  it('gives null far from any town', async () => {
    expect(await reverseGeocode({ lat: 0, lng: 0 })).toBeNull();
  });
});

it('loads the gazetteer only once', async () => {
  await loadGazetteer(dependencies.database);

  const { rows } = await dependencies.pool.query('select count(*) from places');

  expect(rows).toEqual([{ count: '199568' }]);
});
