// The number of posts that share a marker, in the marker's top right corner.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { formatBadgeCount } from '../../helpers/format/formatBadgeCount';
import { RADII } from '../../theme/metrics';
import { AppText } from '../common/AppText';

export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors.text, borderColor: colors.surface },
      ]}
    >
      <AppText
        variant="badge"
        color="surface"
        allowFontScaling={false}
        style={styles.count}
      >
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
  },
  count: { fontSize: 11, fontWeight: '700' },
});
