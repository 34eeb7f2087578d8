// A shaded, outlined area on a map.

import type { Position } from '@hereabouts/shared';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { toLatLng } from '../../helpers/map/mapRegion';
import { applyOpacity, type Tone } from '../../theme/colors';

const OPACITIES = {
  regular: { fill: 0.16, stroke: 1 },
  light: { fill: 0.08, stroke: 0.45 },
  outline: { fill: 0.03, stroke: 1 },
};

export type CircleVariant = keyof typeof OPACITIES;

interface ShadedCircleProps {
  center: Position;
  radiusM: number;
  tone: Tone;
  variant?: CircleVariant;
}

export function ShadedCircle({
  center,
  radiusM,
  tone,
  variant = 'regular',
}: ShadedCircleProps) {
  const { Circle } = useDeviceServices().map;
  const color = useTheme().colors[tone];

  return (
    <Circle
      testID="shaded-circle"
      center={toLatLng(center)}
      radius={radiusM}
      fillColor={applyOpacity(color, OPACITIES[variant].fill)}
      strokeColor={applyOpacity(color, OPACITIES[variant].stroke)}
      strokeWidth={1}
    />
  );
}
