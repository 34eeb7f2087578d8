// A padded, rounded View with the surface color and a shadow.

import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SHADOWS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: RADII.card, boxShadow: SHADOWS.card },
});
