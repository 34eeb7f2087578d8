// The edge of the search area.

import { memo } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useTheme } from '../../context/ThemeContext';
import { toLatLng } from '../../helpers/map/mapRegion';
import { applyOpacity } from '../../theme/colors';

export const RadiusOutline = memo(function RadiusOutline() {
  const { Circle } = useDeviceServices().map;
  const { colors } = useTheme();
  const { center, radiusKm } = useSearchArea();
  if (!center) return null;

  return (
    <Circle
      testID="radius-outline"
      center={toLatLng(center)}
      radius={radiusKm * 1_000}
      fillColor={applyOpacity(colors.primary, 0)}
      strokeColor={applyOpacity(colors.primary, 0.55)}
      strokeWidth={1.5}
    />
  );
});
