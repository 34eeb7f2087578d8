// A photo with pinch, double-tap and pan gestures, and loading and error states.

import type { Photo } from '@hereabouts/shared';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../theme/metrics';
import { ApiImage } from '../common/ApiImage';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';

interface ZoomablePhotoProps {
  photo: Photo;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

export function ZoomablePhoto({
  photo,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps) {
  const { width, height } = useWindowDimensions();
  const { colors } = useTheme();
  const [loadStatus, setLoadStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading'
  );
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const fitScale = Math.min(width / photo.width, height / photo.height);

  // Limits the offset so that the scaled photo leaves no gap at a window edge.
  function clampOffset(
    { x, y }: { x: number; y: number },
    currentScale: number
  ) {
    'worklet';
    const maxX = Math.max(0, photo.width * fitScale * currentScale - width) / 2;
    const maxY =
      Math.max(0, photo.height * fitScale * currentScale - height) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const pinch = Gesture.Pinch()
    .onChange(event =>
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE))
    )
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(event => {
      const { x, y } = offset.get();
      offset.set(
        clampOffset({ x: x + event.changeX, y: y + event.changeY }, scale.get())
      );
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get(), scale.get());
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }],
    };
  });

  if (loadStatus === 'failed')
    return (
      <View style={[styles.frame, styles.failure]}>
        <Icon icon={ImageOff} size={32} color="white" />
        <AppText color="white">This photo couldn’t be loaded.</AppText>
        <Button
          label="Retry"
          size="small"
          onPress={() => setLoadStatus('loading')}
        />
      </View>
    );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, drag)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.photo, zoomStyle]}>
          <ApiImage
            testID="zoomable-photo"
            path={photo.url}
            alt="Photo of the post"
            resizeMode="contain"
            onLoad={() => setLoadStatus('loaded')}
            onError={() => setLoadStatus('failed')}
            style={styles.photo}
          />
        </Animated.View>
        {loadStatus === 'loading' && (
          <ActivityIndicator
            color={colors.white}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  failure: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  photo: { flex: 1, backgroundColor: 'transparent' },
});
