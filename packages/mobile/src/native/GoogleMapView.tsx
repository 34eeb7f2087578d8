// Wraps react-native-maps' MapView with the Google provider on both platforms.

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
      // customMapStyle applies the app's theme, which can differ from the system's.
      userInterfaceStyle="light"
    />
  );
}
