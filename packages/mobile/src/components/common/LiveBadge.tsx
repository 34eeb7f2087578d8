// A badge for the socket's state: Live, Reconnecting or Paused.

import { StyleSheet, View } from 'react-native';
import { useRealtime } from '../../context/RealtimeContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsOnline } from '../../context/useAppStatus';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Badge } from './Badge';

export function LiveBadge() {
  const { colors } = useTheme();
  const { isConnected } = useRealtime();
  const isOnline = useIsOnline();
  if (!isOnline) return <Badge label="Paused" tone="unverified" />;
  if (!isConnected) return <Badge label="Reconnecting" tone="warning" />;

  return (
    <View style={[styles.badge, { backgroundColor: colors.primary }]}>
      <View style={[styles.dot, { backgroundColor: colors.onPrimary }]} />
      <AppText variant="badge" color="onPrimary" isCompact>
        Live
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
