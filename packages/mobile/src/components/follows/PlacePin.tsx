// The pin of a followed place. Its tip is at a marker's default anchor.

import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

export function PlacePin() {
  const { colors } = useTheme();

  return (
    <View collapsable={false}>
      <Svg width={44} height={48} viewBox="0 0 44 48">
        <Path
          d="M22 46.5 L12.5 35 A18 18 0 1 1 31.5 35 Z"
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cx={22} cy={20} r={6} fill={colors.surface} />
      </Svg>
    </View>
  );
}
