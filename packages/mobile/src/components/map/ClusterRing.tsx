// A cluster's post count, in a ring that shows its mix of trust states.

import type { MapPin } from '@hereabouts/shared';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { calculateRingArcs } from '../../helpers/ringArcs';
import { AppText } from '../common/AppText';

interface ClusterRingProps {
  pins: MapPin[];
  scale: number;
}

const SIZE = 44;
const CENTER = SIZE / 2;
const RING_RADIUS = 15;
const RING_WIDTH = 4.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export function ClusterRing({ pins, scale }: ClusterRingProps) {
  const { colors } = useTheme();
  const size = SIZE * scale;
  const count = pins.length;

  return (
    <View
      collapsable={false}
      style={[styles.container, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RING_RADIUS + RING_WIDTH}
          fill={colors.surface}
          stroke={colors.text}
          strokeOpacity={0.2}
        />
        {calculateRingArcs(pins, RING_LENGTH).map(
          ({ state, start, length }) => (
            <Circle
              key={state}
              cx={CENTER}
              cy={CENTER}
              r={RING_RADIUS}
              fill="none"
              stroke={colors[state]}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[length, RING_LENGTH - length]}
              strokeDashoffset={RING_LENGTH - start}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )
        )}
      </Svg>
      <AppText
        variant={count < 100 ? 'label' : 'badge'}
        allowFontScaling={false}
        style={styles.count}
      >
        {count < 1_000 ? count : `${Math.floor(count / 100) / 10}k`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  count: { fontWeight: '700' },
});
