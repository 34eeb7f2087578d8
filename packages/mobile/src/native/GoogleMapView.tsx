// The map view, drawn by Google Maps on both platforms.

import { useImperativeHandle, useRef, type ComponentProps } from 'react';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import type { MapPrimitives } from '../services/deviceServices';

type GoogleMapViewProps = ComponentProps<MapPrimitives['MapView']>;

export function GoogleMapView({ ref, ...props }: GoogleMapViewProps) {
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(
    ref,
    () => ({
      animateToRegion: (region, durationMs) =>
        mapRef.current?.animateToRegion(region, durationMs),
    }),
    []
  );

  return (
    <MapView
      {...props}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      // customMapStyle carries the app's theme, which can differ from the system's.
      userInterfaceStyle="light"
    />
  );
}
