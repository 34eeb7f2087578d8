// A pin for a position that is not a post's. Its tip is at the bottom center.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../common/Icon';

export function IconPin({ icon }: { icon: LucideIcon }) {
  const { colors } = useTheme();

  return (
    <View collapsable={false} style={styles.pin}>
      <Svg style={StyleSheet.absoluteFill} width={44} height={52}>
        <Path
          d="M22 50 L13.6 40.5 A19.5 19.5 0 1 1 30.4 40.5 Z"
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <Icon icon={icon} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: 44, height: 52, alignItems: 'center', paddingTop: 13 },
});
