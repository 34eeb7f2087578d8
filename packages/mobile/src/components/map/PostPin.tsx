// A post's pin: the color and the corner badge give its trust state, the glyph
// its category. Its tip is at the bottom center, a marker's default anchor.

import type { Category, TrustState } from '@hereabouts/shared';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { POST_KINDS } from '../../config/postKinds';
import { useTheme } from '../../context/ThemeContext';
import { TrustGlyph } from './TrustGlyph';

interface PostPinProps {
  category: Category;
  state: TrustState;
  scale?: number;
}

const PIN_SIZE = 52;
const HEAD = { x: 26, y: 24, radius: 17 };
const BADGE = { x: 42, y: 10, radius: 8.5 };
const GLYPH_SIZE = 19;
const OUTLINE_PATH = 'M26 51 L17.4 41.5 A19.5 19.5 0 1 1 34.6 41.5 Z';

export function PostPin({ category, state, scale = 1 }: PostPinProps) {
  const { colors } = useTheme();
  const Glyph = POST_KINDS[category].icon;
  const size = PIN_SIZE * scale;
  const outline = { stroke: colors.text, strokeOpacity: 0.2 };

  return (
    <View collapsable={false} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${PIN_SIZE} ${PIN_SIZE}`}>
        <Path
          d={OUTLINE_PATH}
          strokeLinejoin="round"
          fill={colors.raised}
          {...outline}
        />
        <Circle cx={HEAD.x} cy={HEAD.y} r={HEAD.radius} fill={colors[state]} />
        <Circle
          cx={BADGE.x}
          cy={BADGE.y}
          r={BADGE.radius}
          fill={colors.surface}
          {...outline}
        />
        <TrustGlyph
          state={state}
          x={BADGE.x}
          y={BADGE.y}
          color={colors[state]}
        />
      </Svg>
      <View
        style={[
          styles.glyph,
          {
            left: (HEAD.x - GLYPH_SIZE / 2) * scale,
            top: (HEAD.y - GLYPH_SIZE / 2) * scale,
          },
        ]}
      >
        <Glyph size={GLYPH_SIZE * scale} color={colors.onPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { position: 'absolute' },
});
