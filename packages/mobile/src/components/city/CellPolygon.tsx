// One shaded hexagon. Memoized, so that an event redraws one of up to 1,700.

import type { CityCell } from '@hereabouts/shared';
import { memo } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { getCellOpacity } from '../../helpers/map/cityCells';
import { toLatLng } from '../../helpers/map/mapRegion';
import { applyOpacity } from '../../theme/colors';

interface CellPolygonProps {
  cell: CityCell;
  onPress: (cell: CityCell) => void;
}

export const CellPolygon = memo(function CellPolygon({
  cell,
  onPress,
}: CellPolygonProps) {
  const { Polygon } = useDeviceServices().map;
  const { colors } = useTheme();

  return (
    <Polygon
      testID="city-cell"
      coordinates={cell.boundary.map(toLatLng)}
      fillColor={applyOpacity(colors.primary, getCellOpacity(cell.post_count))}
      strokeColor={colors.background}
      strokeWidth={1.5}
      tappable
      onPress={() => onPress(cell)}
    />
  );
});
