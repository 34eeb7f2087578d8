// A cluster: the glyph of its primary post and its post count, on a ring that
// shows its mix of trust states.

import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { POST_KINDS } from '../../config/postKinds';
import { useTheme } from '../../context/ThemeContext';
import { getPrimaryPin, type PinGroup } from '../../helpers/map/pinGroups';
import { calculateRingArcs } from '../../helpers/map/ringArcs';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { CountBadge } from './CountBadge';

interface ClusterRingProps {
  cluster: PinGroup;
  scale: number;
}

const SIZE = 48;
const CENTER = SIZE / 2;
const RING_RADIUS = 15.5;
const RING_WIDTH = 4;
const GLYPH_SIZE = 17;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export function ClusterRing({ cluster, scale }: ClusterRingProps) {
  const { colors } = useTheme();
  const size = SIZE * scale;
  const { pins } = cluster;
  const { category, state: glyphState } = getPrimaryPin(cluster);

  return (
    <View
      collapsable={false}
      style={[styles.container, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        style={styles.ring}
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
      <View>
        <Icon
          icon={POST_KINDS[category].icon}
          size={GLYPH_SIZE * scale}
          color={glyphState}
        />
      </View>
      <CountBadge count={pins.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute' },
});
