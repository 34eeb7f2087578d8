import { createDistanceFormat } from '../distanceFormat';

it.each([
  ['formatDistance', 440, 'km', '0.4\u00A0km'],
  ['formatDistance', 440, 'mi', '0.3\u00A0mi'],
  ['formatDistance', 2_000_000, 'km', '2,000\u00A0km'],
  ['formatDistance', 2_000_000, 'mi', '1,243\u00A0mi'],
  ['formatShortDistance', 50, 'km', '50\u00A0m'],
  ['formatShortDistance', 50, 'mi', '160\u00A0ft'],
  ['formatShortDistance', 304, 'mi', '0.2\u00A0mi'],
  ['formatRadius', 500, 'km', '500\u00A0m'],
  ['formatRadius', 3_000, 'km', '3\u00A0km'],
  ['formatRadius', 3_000, 'mi', '1.9\u00A0mi'],
])('%s(%i) in %s returns "%s"', (functionName, distanceM, unit, expected) => {
  expect(createDistanceFormat(unit)[functionName](distanceM)).toBe(expected);
});
