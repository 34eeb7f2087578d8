// The stand-in for react-native-maps' Polygon. It is SVG rather than a WebGL
// layer, so that a test can find it by testID and click it.

import { wrapLongitude } from '@hereabouts/shared';
import { useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import { convertToLatLng } from './camera';
import {
  createMapEvent,
  useMapInstance,
  type PrimitiveProps,
} from './mapContext';
import { useMapEvent } from './useMapEvent';

type PolygonProps = PrimitiveProps<'Polygon'> & { zIndex?: number };

export function Polygon({
  testID,
  coordinates,
  fillColor = 'transparent',
  strokeColor = 'black',
  strokeWidth = 1,
  tappable = false,
  zIndex,
  onPress,
}: PolygonProps) {
  const { map, shapeLayer } = useMapInstance();
  const polygonRef = useRef<SVGPolygonElement>(null);

  function projectPoints() {
    const centerLng = map.getCenter().lng;
    const points = coordinates.map(({ latitude, longitude }) => {
      // Uses the world copy nearest to the camera, so the antimeridian splits no
      // shape.
      const lng = centerLng + wrapLongitude(longitude - centerLng);
      const { x, y } = map.project([lng, latitude]);
      return `${x},${y}`;
    });
    polygonRef.current?.setAttribute('points', points.join(' '));
  }
  useLayoutEffect(projectPoints);
  useMapEvent(map, 'move', projectPoints);

  useMapEvent(map, 'click', ({ originalEvent, lngLat }) => {
    if (originalEvent.target !== polygonRef.current) return;
    const coordinate = convertToLatLng(lngLat);
    onPress?.(createMapEvent({ action: 'polygon-press', coordinate }));
  });

  return createPortal(
    <svg className="map-shapes" style={{ zIndex }} aria-hidden>
      <polygon
        ref={polygonRef}
        data-testid={testID}
        fill={fillColor}
        stroke={strokeColor}
        strokeWidth={strokeWidth}
        pointerEvents={tappable ? 'fill' : 'none'}
      />
    </svg>,
    shapeLayer
  );
}
