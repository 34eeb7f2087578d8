// A gradient from the top edge that keeps text readable on a map or a photo.

import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/colors';

interface TopShadeProps {
  color: ColorName;
  opacity: number;
  height: number;
}

export function TopShade({ color, opacity, height }: TopShadeProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.shade, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={color} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
            <Stop
              offset={0.55}
              stopColor={colors[color]}
              stopOpacity={opacity * 0.75}
            />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${color})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
