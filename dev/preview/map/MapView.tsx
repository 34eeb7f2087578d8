// The stand-in for react-native-maps' MapView, drawn by MapLibre.

import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { convertToLatLng, fitRegion, getRegion } from './camera';
import { createMap, setGesturesEnabled } from './createMap';
import {
  createMapEvent,
  MapContext,
  type MapInstance,
  type PrimitiveProps,
} from './mapContext';
import { createMapStyle } from './mapStyle';
import { useMapEvent } from './useMapEvent';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const DEFAULT_ANIMATION_MS = 500;

export function MapView({
  ref,
  children,
  style,
  testID,
  initialRegion,
  customMapStyle,
  mapPadding = NO_PADDING,
  scrollEnabled = true,
  zoomEnabled = true,
  onMapReady,
  onPress,
  onRegionChangeComplete,
}: PrimitiveProps<'MapView'>) {
  const containerRef = useRef<HTMLDivElement>(null);
  const isGestureRef = useRef(false);
  const [instance, setInstance] = useState<MapInstance | null>(null);
  const map = instance?.map;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const container = containerRef.current;
    if (!container || layout.width === 0 || layout.height === 0) return;
    if (container.hasChildNodes()) {
      map?.resize();
      return;
    }
    const newInstance = createMap(container);
    if (initialRegion) fitRegion(newInstance.map, initialRegion, mapPadding);
    setInstance(newInstance);
  }

  // As on a phone, a call before onMapReady has no effect.
  useImperativeHandle(ref, () => ({
    animateToRegion(target, durationMs = DEFAULT_ANIMATION_MS) {
      if (map) fitRegion(map, target, mapPadding, durationMs);
    },
  }));

  useMapEvent(map, 'move', event => {
    if (event.originalEvent) isGestureRef.current = true;
  });
  useMapEvent(map, 'wheel', () => {
    isGestureRef.current = true;
  });
  useMapEvent(map, 'moveend', event => {
    const isGesture = isGestureRef.current;
    isGestureRef.current = false;
    onRegionChangeComplete?.(getRegion(event.target, mapPadding), {
      isGesture,
    });
  });
  useMapEvent(map, 'click', ({ originalEvent, lngLat, point }) => {
    if (originalEvent.target !== map?.getCanvas()) return;
    onPress?.(
      createMapEvent({ coordinate: convertToLatLng(lngLat), position: point })
    );
  });

  const reportReady = useEffectEvent(() => onMapReady?.());
  useEffect(() => {
    if (!map) return;
    reportReady();
    return () => {
      map.remove();
      setInstance(null);
    };
  }, [map]);

  useEffect(() => {
    map?.setStyle(createMapStyle(customMapStyle), { diff: false });
  }, [map, customMapStyle]);

  useEffect(() => {
    if (map) setGesturesEnabled(map, scrollEnabled, zoomEnabled);
  }, [map, scrollEnabled, zoomEnabled]);

  return (
    <View style={style} testID={testID} onLayout={handleLayout}>
      <div ref={containerRef} className="map-container" />
      <small
        className="map-attribution"
        style={{ left: mapPadding.left, bottom: mapPadding.bottom }}
      >
        © OpenStreetMap contributors
      </small>
      {instance && <MapContext value={instance}>{children}</MapContext>}
    </View>
  );
}
