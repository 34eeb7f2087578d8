// The stand-in for react-native-maps' Marker. Its children are the marker's view.

import { Marker as MapLibreMarker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { convertToLatLng } from './camera';
import {
  createMapEvent,
  useMapInstance,
  type PrimitiveProps,
} from './mapContext';

const BOTTOM_CENTER = { x: 0.5, y: 1 };

/** The element has no size, so only the view inside it receives presses. */
function createMarker(): MapLibreMarker {
  const element = document.createElement('div');
  element.role = 'presentation';
  element.style.cssText = 'width: 0; height: 0';
  return new MapLibreMarker({ element });
}

export function Marker({
  children,
  testID,
  coordinate: { latitude, longitude },
  anchor = BOTTOM_CENTER,
  zIndex = 0,
  draggable = false,
  tappable = true,
  accessibilityLabel,
  onPress,
  onDragEnd,
}: PrimitiveProps<'Marker'>) {
  const { map } = useMapInstance();
  const [marker] = useState(createMarker);

  useEffect(() => {
    marker.setLngLat([longitude, latitude]);
  }, [marker, latitude, longitude]);

  const reportDragEnd = useEffectEvent(() => {
    const coordinate = convertToLatLng(marker.getLngLat());
    onDragEnd?.(createMapEvent({ coordinate }));
  });
  useEffect(() => {
    const subscription = marker.addTo(map).on('dragend', () => reportDragEnd());
    marker.getElement().removeAttribute('aria-label');
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [marker, map]);

  useEffect(() => {
    marker.setDraggable(draggable);
    // A negative z-index would put the marker behind the map's canvas.
    marker
      .getElement()
      .style.setProperty('z-index', String(Math.max(zIndex, 0)));
  }, [marker, draggable, zIndex]);

  function handleClick() {
    onPress?.(
      createMapEvent({
        id: 'unknown',
        action: 'marker-press',
        coordinate: { latitude, longitude },
      })
    );
  }

  return createPortal(
    <div
      className="map-marker"
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      data-testid={testID}
      style={{
        translate: `${-100 * anchor.x}% ${-100 * anchor.y}%`,
        pointerEvents: tappable ? undefined : 'none',
      }}
      onClick={handleClick}
    >
      {children}
    </div>,
    marker.getElement()
  );
}
