// Rings that spread once from a cell that has gained a post.

import type { Position } from '@hereabouts/shared';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { toLatLng } from '../../helpers/mapRegion';
import { RADII } from '../../theme/metrics';

const RING_DURATION_MS = 1_200;
const RING_COUNT = 3;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function PulseMarker({ position }: { position: Position }) {
  const { Marker } = useDeviceServices().map;
  const { colors } = useTheme();
  const [isFinished, setIsFinished] = useState(false);
  const progress = useSharedValue(0);
  const ringStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 0.2 + 0.8 * progress.get() }],
  }));

  // With reduce motion on, Reanimated skips the rings and the dot shows alone.
  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, { duration: RING_DURATION_MS }), RING_COUNT)
    );
    const timer = setTimeout(
      () => setIsFinished(true),
      RING_COUNT * RING_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [progress]);

  // The map redraws a tracked marker on every frame, so it must not stay.
  if (isFinished) return null;
  return (
    <Marker
      testID="city-pulse"
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges
    >
      <View collapsable={false} style={styles.frame}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.ring,
            { borderColor: colors.text },
            ringStyle,
          ]}
        />
        <View style={[styles.dot, { backgroundColor: colors.text }]} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: 3, borderRadius: RADII.pill },
  dot: { width: 14, height: 14, borderRadius: RADII.pill },
});
