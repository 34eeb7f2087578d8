import { offsetPosition } from '@hereabouts/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { CITY_CENTER } from '../../__tests__/support/factories';
import { dependencies, requestAs } from '../../__tests__/support/testServer';
import { createDatabaseGazetteer } from '../../services/places/gazetteer';
import { loadGazetteer } from '../../services/places/loadGazetteer';

const WHOLE_GAZETTEER_TIMEOUT_MS = 600_000;

// Loading is slow, so every test of the real gazetteer is in this file.
beforeAll(async () => {
  await loadGazetteer(dependencies.database);
  Object.assign(
    dependencies.gazetteer,
    createDatabaseGazetteer(dependencies.database)
  );
}, WHOLE_GAZETTEER_TIMEOUT_MS);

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

function selectTowns() {
  return dependencies.database
    .selectFrom('places')
    .selectAll()
    .where('is_town', '=', true)
    .orderBy('id');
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
    ['San Francisco, CA', 'San Francisco, California'],
    ['san francisco ca', 'San Francisco, California'],
    ['Springfield, MO', 'Springfield, Missouri'],
    ['Jackson, MI', 'Jackson, Michigan'],
    ['Albany, N.Y.', 'Albany, New York'],
    ['Victoria, BC', 'Victoria, British Columbia'],
    ['Newcastle NSW', 'Newcastle, New South Wales'],
    ['Valencia, España', 'Valencia, Valencia'],
    ['Oxford, Oxfordshire', 'Oxford, England'],
    ['N Las Vegas', 'North Las Vegas, Nevada'],
    ['West St Paul', 'West Saint Paul, Minnesota'],
    ['Central London', 'London, England'],
    ['10115 Berlin', 'Berlin, State of Berlin'],
    ['123 Main Street, Chicago, IL', 'Chicago, Illinois'],
    ['Los Angelos', 'Los Angeles, California'],
    ['Tuscon', 'Tucson, Arizona'],
    ['Newyork', 'New York City, New York'],
  ])('finds %j as %s', async (query, expectedPlace) => {
    const [firstPlace] = await searchPlaces(query);

    expect(firstPlace).toBe(expectedPlace);
  });

  it(
    'ranks each US town of over 10,000 people first for "Town, ST", or second after one of the same name',
    async () => {
      const towns = await selectTowns()
        .where('country_code', '=', 'US')
        .where('population', '>', 10_000)
        .execute();

      const outrankedTowns = [];
      for (const town of towns) {
        const query = `${town.name}, ${town.region_code}`;
        const places = await dependencies.gazetteer.searchPlaces(query, null);
        const index = places.findIndex(place => place.lat === town.lat);
        if (index !== 0)
          outrankedTowns.push([query, index, places[0].name, places[0].region]);
      }

      expect(towns).toHaveLength(4_364);
      expect(outrankedTowns.sort()).toEqual([
        ['Chatham, IL', 1, 'Chatham', 'Illinois'],
        ['Red Hill, SC', 1, 'Red Hill', 'South Carolina'],
        ['Shiloh, PA', 1, 'Shiloh', 'Pennsylvania'],
        ['St. Charles, MD', 1, 'Saint Charles', 'Maryland'],
        ['Vincent, CA', 1, 'Vincent', 'California'],
      ]);
    },
    WHOLE_GAZETTEER_TIMEOUT_MS
  );

  it('ranks Portland, Maine first for an origin in Maine', async () => {
    const [firstPlace] = await searchPlaces('portland', {
      lat: 43.7,
      lng: -70.3,
    });

    expect(firstPlace).toBe('Portland, Maine');
  });

  it.each(['s', 'sa'])('suggests 10 places for %j', async query => {
    expect(await searchPlaces(query)).toHaveLength(10);
  });

  it.each([
    '%',
    '_',
    '%%',
    "'; --",
    '\\',
    '🌮',
    'zzzzqqq',
    'Main Street',
    '60622',
  ])('returns no places for %j', async query => {
    expect(await searchPlaces(query)).toEqual([]);
  });

  it.each(['', '   ', 'a\0b', 'a'.repeat(101)])('rejects q=%j', async q => {
    const response = await requestAs().get('/places').query({ q });

    expect(response.body.error.fields).toHaveProperty('q');
  });
});

describe('reverse geocoding', () => {
  it('returns the city for a position in one of its neighborhoods', async () => {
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
    ['Windsor', { lat: 42.3173, lng: -83.0353 }],
    ['El Paso', { lat: 31.7677, lng: -106.4457 }],
    ['Jersey City', { lat: 40.7163, lng: -74.033 }],
    ['Hoboken', { lat: 40.744, lng: -74.0324 }],
    ['New York City', { lat: 40.758, lng: -73.9855 }],
  ])('returns %s for %j', async (expectedName, position) => {
    expect((await reverseGeocode(position)).name).toBe(expectedName);
  });

  it('returns at least 95% of small towns 500 m from their center', async () => {
    const towns = await selectTowns()
      .where(eb => eb.between('population', 1_000, 10_000))
      .execute();
    const sample = towns.filter((_town, index) => index % 200 === 0);

    let matchCount = 0;
    for (const town of sample) {
      const position = offsetPosition(town, 500, town.id % 360);
      const place = await dependencies.gazetteer.reverseGeocode(position);
      if (place.name === town.name) matchCount += 1;
    }

    expect(matchCount / sample.length).toBeGreaterThanOrEqual(0.95);
  });

  it('returns null far from any town', async () => {
    expect(await reverseGeocode({ lat: 0, lng: 0 })).toBeNull();
  });
});

it('loads the gazetteer only once', async () => {
  await loadGazetteer(dependencies.database);

  const { rows } = await dependencies.pool.query('select count(*) from places');

  expect(rows).toEqual([{ count: '199568' }]);
});
