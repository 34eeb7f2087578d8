// The check, question mark or exclamation mark of a trust state, inside an <Svg>.

import type { TrustState } from '@hereabouts/shared';
import { Path } from 'react-native-svg';

interface TrustGlyphProps {
  state: TrustState;
  /** The center of the glyph, which fits a circle of radius 8. */
  x: number;
  y: number;
  color: string;
}

const RELATIVE_PATHS: Record<TrustState, string> = {
  verified: 'm-3.6 0.2 l2.6 2.6 l4.6 -5.2',
  unverified: 'm-2.3 -2.1 a2.35 2.35 0 1 1 3.3 2.2 q-1 0.5 -1 1.1 m0 3 v0.1',
  disputed: 'm0 -4.2 v5 m0 3.3 v0.1',
};

export function TrustGlyph({ state, x, y, color }: TrustGlyphProps) {
  return (
    <Path
      d={`M${x} ${y} ${RELATIVE_PATHS[state]}`}
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
