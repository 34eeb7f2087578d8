// The Hereabouts mark: a hexagonal pin with a check.

import { LOGO_PATHS } from '@hereabouts/shared';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.brand} />
      <Path d={LOGO_PATHS.pin} fill={colors.white} />
      <Path
        d={LOGO_PATHS.check}
        fill="none"
        stroke={colors.brand}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
