// The surface of the map's sheet. Unlike the library's, screen readers skip it.

import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { SHADOWS } from '../../../theme/colors';
import { RADII } from '../../../theme/metrics';

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[style, styles.surface, { backgroundColor: colors.surface }]}
    />
  );
}

const styles = StyleSheet.create({
  surface: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.floating,
  },
});
