// react-native-maps' Circle with `strokeWidth` in points. Android takes it in pixels.

import type { ComponentProps } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle } from 'react-native-maps';
import type { MapPrimitives } from '../services/deviceServices';

export function GoogleMapCircle({
  strokeWidth = 1,
  ...props
}: ComponentProps<MapPrimitives['Circle']>) {
  const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return <Circle {...props} strokeWidth={strokeWidth * scale} />;
}
