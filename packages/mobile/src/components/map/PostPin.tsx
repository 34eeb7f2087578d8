// A post's pin: the colour and the corner badge give its trust state, the glyph
// its category. Its tip is at the bottom centre, a marker's default anchor.

import type { Category, TrustState } from '@hereabouts/shared';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { POST_KINDS } from '../../config/postKinds';
import { useTheme } from '../../context/ThemeContext';

interface PostPinProps {
  category: Category;
  state: TrustState;
  scale?: number;
}

const PIN_SIZE = 52;
const HEAD = { x: 26, y: 24, radius: 17 };
const GLYPH_SIZE = 19;
const OUTLINE_PATH = 'M26 51 L17.4 41.5 A19.5 19.5 0 1 1 34.6 41.5 Z';

// A check, a question mark and an exclamation mark, centred on (42, 10).
const BADGE_PATHS: Record<TrustState, string> = {
  verified: 'M38.4 10.2 L41 12.8 L45.6 7.6',
  unverified:
    'M39.7 7.9 A2.35 2.35 0 1 1 43 10.1 Q42 10.6 42 11.2 M42 14.2 L42 14.3',
  disputed: 'M42 5.8 L42 10.8 M42 14.1 L42 14.2',
};

export function PostPin({ category, state, scale = 1 }: PostPinProps) {
  const { colors } = useTheme();
  const Glyph = POST_KINDS[category].icon;
  const size = PIN_SIZE * scale;
  const outline = {
    fill: colors.surface,
    stroke: colors.black,
    strokeOpacity: 0.16,
  };

  return (
    <View collapsable={false} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${PIN_SIZE} ${PIN_SIZE}`}>
        <Path d={OUTLINE_PATH} strokeLinejoin="round" {...outline} />
        <Circle cx={HEAD.x} cy={HEAD.y} r={HEAD.radius} fill={colors[state]} />
        <Circle cx={42} cy={10} r={8.5} {...outline} />
        <Path
          d={BADGE_PATHS[state]}
          fill="none"
          stroke={colors[state]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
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
