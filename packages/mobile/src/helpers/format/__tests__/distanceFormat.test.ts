import { createDistanceFormat } from '../distanceFormat';

it.each([
  ['formatDistance', 440, 'km', '0.4 km'],
  ['formatDistance', 440, 'mi', '0.3 mi'],
  ['formatDistance', 2_000_000, 'km', '2,000 km'],
  ['formatDistance', 2_000_000, 'mi', '1,243 mi'],
  ['formatShortDistance', 50, 'km', '50 m'],
  ['formatShortDistance', 50, 'mi', '160 ft'],
  ['formatShortDistance', 304, 'mi', '0.2 mi'],
  ['formatRadius', 500, 'km', '500 m'],
  ['formatRadius', 3_000, 'km', '3 km'],
  ['formatRadius', 3_000, 'mi', '1.9 mi'],
])('%s(%i) in %s returns "%s"', (functionName, distanceM, unit, expected) => {
  expect(createDistanceFormat(unit)[functionName](distanceM)).toBe(expected);
});
