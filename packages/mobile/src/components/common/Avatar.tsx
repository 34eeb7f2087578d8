// The first letter of a handle on a tinted circle.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADII } from '../../theme/metrics';
import { AppText } from './AppText';

interface AvatarProps {
  handle: string;
  size?: number;
}

export function Avatar({ handle, size = 36 }: AvatarProps) {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.primaryTint },
      ]}
    >
      <AppText
        variant="heading"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {handle.charAt(0).toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
