// A shaded, outlined area on a map.

import type { Position } from '@hereabouts/shared';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { toLatLng } from '../../helpers/map/mapRegion';
import { applyOpacity, type Tone } from '../../theme/colors';

interface ShadedCircleProps {
  center: Position;
  radiusM: number;
  tone: Tone;
}

export function ShadedCircle({ center, radiusM, tone }: ShadedCircleProps) {
  const { Circle } = useDeviceServices().map;
  const color = useTheme().colors[tone];

  return (
    <Circle
      testID="shaded-circle"
      center={toLatLng(center)}
      radius={radiusM}
      fillColor={applyOpacity(color, 0.16)}
      strokeColor={color}
      strokeWidth={1}
    />
  );
}
