// Rings that spread once from a cell that has gained a post.

import type { CityCell } from '@hereabouts/shared';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import {
  calculateCellCenter,
  PULSE_DURATION_MS,
  type CellPulse,
} from '../../helpers/map/cityCells';
import { toLatLng } from '../../helpers/map/mapRegion';
import { RADII } from '../../theme/metrics';
import { CENTER_ANCHOR } from '../map/ViewMarker';

interface PulseMarkerProps {
  pulse: CellPulse;
  onPress: (cell: CityCell) => void;
}

const RING_COUNT = 3;
const RING_DURATION_MS = PULSE_DURATION_MS / RING_COUNT;
const RING_SIZE_RANGE = [18, 72];

export function PulseMarker({ pulse, onPress }: PulseMarkerProps) {
  const { cell, endsAtMs } = pulse;
  const { Marker } = useDeviceServices().map;
  const { colors } = useTheme();
  const [isFinished, setIsFinished] = useState(() => Date.now() >= endsAtMs);
  const progress = useSharedValue(0);
  // Android redraws a marker when its layout changes, but not for a transform.
  const frameStyle = useAnimatedStyle(() => {
    const size = interpolate(progress.get(), [0, 1], RING_SIZE_RANGE);
    return { width: size, height: size };
  });
  const ringStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));

  // With reduce motion on, Reanimated skips the rings and the dot shows alone.
  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, { duration: RING_DURATION_MS }), RING_COUNT)
    );
    const timer = setTimeout(() => setIsFinished(true), endsAtMs - Date.now());
    return () => clearTimeout(timer);
  }, [endsAtMs, progress]);

  // The map redraws a tracked marker on every frame, so it must not stay.
  if (isFinished) return null;
  return (
    <Marker
      testID="city-pulse"
      coordinate={toLatLng(calculateCellCenter(cell))}
      anchor={CENTER_ANCHOR}
      tracksViewChanges
      tappable={false}
      // Android ignores `tappable`.
      onPress={() => onPress(cell)}
    >
      <Animated.View collapsable={false} style={[styles.frame, frameStyle]}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.ring,
            { borderColor: colors.text },
            ringStyle,
          ]}
        />
        <View style={[styles.dot, { backgroundColor: colors.text }]} />
      </Animated.View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { borderWidth: 3, borderRadius: RADII.pill },
  dot: { width: 14, height: 14, borderRadius: RADII.pill },
});
