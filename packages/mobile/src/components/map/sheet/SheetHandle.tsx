// The drag handle of the map's sheet. Screen readers use the sheet's buttons instead.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { RADII } from '../../../theme/metrics';

export const HANDLE_HEIGHT = 20;

export function SheetHandle() {
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <View style={[styles.bar, { backgroundColor: colors.switchTrack }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bar: { width: 38, height: 4, borderRadius: RADII.pill },
});
