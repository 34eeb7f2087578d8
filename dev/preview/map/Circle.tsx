// The stand-in for react-native-maps' Circle: a polygon with many vertices.

import { offsetPosition } from '@hereabouts/shared';
import type { PrimitiveProps } from './mapContext';
import { Polygon } from './Polygon';

const VERTEX_COUNT = 90;

export function Circle({ center, radius, ...props }: PrimitiveProps<'Circle'>) {
  const origin = { lat: center.latitude, lng: center.longitude };
  const coordinates = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const vertex = offsetPosition(origin, radius, (360 * index) / VERTEX_COUNT);
    return { latitude: vertex.lat, longitude: vertex.lng };
  });

  return <Polygon {...props} coordinates={coordinates} />;
}
