// Animated placeholder cards for content that is loading.

import { useEffect } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../theme/metrics';
import { Card } from './Card';

export interface SkeletonBar {
  width: DimensionValue;
  height: number;
}

interface SkeletonProps {
  cardCount?: number;
  /** The bars of each card, from the top. */
  bars?: SkeletonBar[];
}

const TEXT_BARS: SkeletonBar[] = [
  { width: '70%', height: 16 },
  { width: '40%', height: 12 },
];

export function Skeleton({ cardCount = 3, bars = TEXT_BARS }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Reanimated skips this when the system's reduce-motion setting is on.
  useEffect(
    () =>
      opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity]
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.stack, pulseStyle]}
    >
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex} style={styles.stack}>
          {bars.map((bar, barIndex) => (
            <View
              key={barIndex}
              style={[styles.bar, bar, { backgroundColor: colors.fill }]}
            />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
  bar: { borderRadius: SPACING.sm },
});
