import { offsetPosition } from '@hereabouts/shared';
import { CITY_CENTER } from '../../../__tests__/support/factories';
import { createDistanceFormat } from '../../format/distanceFormat';
import { describeOffset } from '../describeOffset';

it.each([
  [10, 0, 'at the park'],
  [50, 20, '50\u00A0m north of the park'],
  [120, 45, '120\u00A0m northeast of the park'],
  [998, 270, '1.0\u00A0km west of the park'],
  [4_400, 200, '4.4\u00A0km south of the park'],
])('describes %i m at %i° as "%s"', (distanceM, bearingDegrees, expected) => {
  const position = offsetPosition(CITY_CENTER, distanceM, bearingDegrees);

  expect(
    describeOffset(
      position,
      CITY_CENTER,
      'the park',
      createDistanceFormat('km')
    )
  ).toBe(expected);
});
