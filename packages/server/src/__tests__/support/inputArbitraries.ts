// Arbitraries for values of any type, and for mutations of a valid request's fields.

import {
  CATEGORIES,
  DAY_MS,
  FEED_TABS,
  TRUST_STATES,
} from '@hereabouts/shared';
import fc from 'fast-check';
import { getPentagons, latLngToCell } from 'h3-js';
import { getTimestamp } from './testServer';
import { encodeCursor } from './validRequests';

const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 20 }),
  fc.string({
    unit: fc.constantFrom(...`\0 \n%_\\'",.<🌮\u0301\u202eİﷺ`, '\ud800', 'ab'),
  }),
  fc
    .tuple(fc.constantFrom('a', '🌮', '\u0344'), fc.nat(600))
    .map(([character, count]) => character.repeat(count)),
  fc.constantFrom('__proto__', 'constructor', 'NaN', 'Infinity', '1e999')
);

const number = fc.oneof(
  fc.constantFrom(0, 90, -90, 180, -180, 179.9999999, 5e-324, 2 ** 31, 1e308),
  fc.integer({ min: -180_000, max: 180_000 }).map(value => value / 1_000),
  fc.double()
);

const timestamp = fc.oneof(
  fc.constantFrom(
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59.999999999-23:59',
    '2026-06-15T17:00:00.0000001Z',
    '2026-06-16T16:00:00+23:00',
    '2026-02-30T00:00:00Z'
  ),
  fc.integer({ min: -8 * DAY_MS, max: 8 * DAY_MS }).map(getTimestamp)
);

const cell = fc.oneof(
  fc.stringMatching(/^8[0-9a-f]{14}$/),
  fc.constantFrom(
    getPentagons(8)[0],
    latLngToCell(90, 0, 8),
    latLngToCell(0, 180, 8),
    latLngToCell(0, 0, 0)
  )
);

const ARBITRARIES_BY_FIELD = {
  category: fc.constantFrom(...CATEGORIES),
  cursor: fc
    .oneof(
      fc.tuple(timestamp, fc.uuid()),
      fc.tuple(fc.constantFrom(...TRUST_STATES), number, timestamp, fc.uuid())
    )
    .map(encodeCursor),
  email: fc.emailAddress(),
  h3_cell: cell,
  room_id: cell.map(index => `area:${index}`),
  tab: fc.constantFrom(...FEED_TABS),
  target_type: fc.constantFrom('post', 'question', 'answer', 'person', 'topic'),
  time_zone: fc.constantFrom('UTC', 'Etc/GMT-14', '+05:30', 'local', 'Factory'),
};

export const anyValue = fc.oneof(text, number, fc.jsonValue({ maxDepth: 2 }));

function createSimilarValueArbitrary(field, validValue, knownIds) {
  if (field in ARBITRARIES_BY_FIELD) return ARBITRARIES_BY_FIELD[field];
  if (field.endsWith('_at')) return timestamp;
  if (typeof validValue === 'number') return number;
  if (typeof validValue === 'boolean') return fc.boolean();

  const id = fc.oneof(fc.uuid(), fc.constantFrom(...knownIds));
  if (/(id|token)$/i.test(field)) return id;
  return Array.isArray(validValue) ? fc.array(id) : text;
}

function listFieldChanges(input, knownIds, parentPath = []) {
  return Object.entries(input).flatMap(([field, value]) => {
    if (value.constructor === Object)
      return listFieldChanges(value, knownIds, [...parentPath, field]);

    const similarValue = createSimilarValueArbitrary(field, value, knownIds);
    return fc
      .oneof(
        { arbitrary: similarValue, weight: 4 },
        anyValue,
        fc.constant(undefined)
      )
      .map(newValue => ({ parentPath, field, newValue }));
  });
}

/** Generates changes to one to three fields of `validInput`, if it has any. */
export function createChangesArbitrary(validInput, knownIds) {
  const changes = listFieldChanges(validInput, knownIds);
  return changes.length > 0
    ? fc.array(fc.oneof(...changes), { minLength: 1, maxLength: 3 })
    : fc.constant([]);
}

export function applyChanges(validInput, changes) {
  const input = structuredClone(validInput);
  for (const { parentPath, field, newValue } of changes)
    parentPath.reduce((parent, key) => parent[key], input)[field] = newValue;
  return input;
}
