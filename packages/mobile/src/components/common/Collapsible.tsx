// Slides its children up and out of the layout while `isCollapsed`.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useMeasuredHeight } from '../../hooks/useMeasuredHeight';

interface CollapsibleProps {
  isCollapsed: boolean;
  children: ReactNode;
}

// withTiming skips the animation under the system's reduce-motion setting.
const TIMING = { duration: 200 };

export function Collapsible({ isCollapsed, children }: CollapsibleProps) {
  const [height, measureHeight] = useMeasuredHeight(0);
  const animatedStyle = useAnimatedStyle(() => ({
    marginTop: withTiming(isCollapsed ? -height : 0, TIMING),
    opacity: withTiming(isCollapsed ? 0 : 1, TIMING),
  }));

  return (
    <View aria-hidden={isCollapsed} style={styles.container}>
      <Animated.View onLayout={measureHeight} style={animatedStyle}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
