// The Hereabouts mark: a hexagonal pin with a check.

import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.brand} />
      <Path
        d="M50 14 L78 28 L78 60 L50 88 L22 60 L22 28 Z"
        fill={colors.white}
      />
      <Path
        d="M37 46 L46 55 L63 38"
        fill="none"
        stroke={colors.brand}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
