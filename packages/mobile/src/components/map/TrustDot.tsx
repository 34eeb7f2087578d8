// A trust state's color and glyph, as its pins show them.

import type { TrustState } from '@hereabouts/shared';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { TrustGlyph } from './TrustGlyph';

interface TrustDotProps {
  state: TrustState;
  size: number;
}

export function TrustDot({ state, size }: TrustDotProps) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 18 18">
      <Circle cx={9} cy={9} r={9} fill={colors[state]} />
      <TrustGlyph state={state} x={9} y={9} color={colors.onPrimary} />
    </Svg>
  );
}
