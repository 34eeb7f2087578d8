// Describes a position in words: relative to the device in its city, and otherwise
// relative to the search area.

import {
  calculateDistanceM,
  CITY_RADIUS_M,
  type Position,
} from '@hereabouts/shared';
import { useLocation } from '../../context/LocationContext';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { describeOffset } from '../../helpers/map/describeOffset';

export function useDescribePosition(): (position: Position) => string {
  const { fix } = useLocation();
  const { center, placeName } = useSearchArea();
  const distanceFormat = useDistanceFormat();

  return position => {
    const isNearDevice =
      fix && calculateDistanceM(fix.position, position) <= CITY_RADIUS_M;
    return isNearDevice
      ? describeOffset(position, fix.position, 'your position', distanceFormat)
      : describeOffset(
          position,
          center ?? position,
          `the center of ${placeName ?? 'your area'}`,
          distanceFormat
        );
  };
}
