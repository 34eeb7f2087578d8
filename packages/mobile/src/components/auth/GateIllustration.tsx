// The location gate's illustration: the logo, concentric rings and pins.

import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { Logo } from '../common/Logo';
import { PostPin } from '../map/PostPin';

const FULL_SIZE = 320;
const RING_RADII = [160, 115, 72];
const PINS = [
  { category: 'food_truck', state: 'verified', left: '9%', top: '16%' },
  { category: 'event', state: 'verified', left: '74%', top: '23%' },
  { category: 'garage_sale', state: 'unverified', left: '13%', top: '67%' },
  { category: 'deal', state: 'verified', left: '69%', top: '69%' },
] as const;

export function GateIllustration({ size }: { size: number }) {
  const { colors } = useTheme();
  const scale = Math.max(0.55, size / FULL_SIZE);

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg
        style={StyleSheet.absoluteFill}
        width={size}
        height={size}
        viewBox={`0 0 ${FULL_SIZE} ${FULL_SIZE}`}
      >
        {RING_RADII.map(radius => (
          <Circle
            key={radius}
            cx={FULL_SIZE / 2}
            cy={FULL_SIZE / 2}
            r={radius}
            fill={colors.primary}
            fillOpacity={0.07}
          />
        ))}
      </Svg>
      <View>
        <Logo size={80 * scale} />
      </View>
      {PINS.map(({ category, state, left, top }) => (
        <View key={category} style={[styles.pin, { left, top }]}>
          <PostPin category={category} state={state} scale={scale} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: { position: 'absolute' },
});
