// The summary's skeleton. It has the same height, so that the sheet does not resize.

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { RADII } from '../../../theme/metrics';
import { AppText } from '../../common/AppText';

export function LoadingSummary({ title }: { title: string }) {
  const { colors } = useTheme();

  return (
    <View accessible role="progressbar" aria-label={title}>
      <View style={styles.row}>
        <AppText variant="cardTitle" color="secondaryText" isCompact>
          {title}
        </AppText>
        <ActivityIndicator aria-hidden color={colors.secondaryText} />
      </View>
      <View style={[styles.bar, { backgroundColor: colors.fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 24,
  },
  bar: { width: '75%', height: 18, marginTop: 10, borderRadius: RADII.pill },
});
