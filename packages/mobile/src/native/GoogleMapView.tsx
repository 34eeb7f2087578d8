// Wraps react-native-maps' MapView with the Google provider on both platforms.

import { useImperativeHandle, useRef, type ComponentProps } from 'react';
import MapView, {
  PROVIDER_GOOGLE,
  type Details,
  type Region,
} from 'react-native-maps';
import type { MapPrimitives } from '../services/deviceServices';

type GoogleMapViewProps = ComponentProps<MapPrimitives['MapView']>;

export function GoogleMapView({
  ref,
  onRegionChangeComplete,
  ...props
}: GoogleMapViewProps) {
  const mapRef = useRef<MapView>(null);
  const isMovingRef = useRef(false);
  // iOS ignores a command with a duration of 0 while the camera moves, as it does
  // after each marker press. That command is repeated when the move ends.
  const pendingRegionRef = useRef<Region | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion(region, durationMs) {
        pendingRegionRef.current =
          isMovingRef.current && durationMs === 0 ? region : null;
        mapRef.current?.animateToRegion(region, durationMs);
      },
    }),
    []
  );

  function handleMoveStart() {
    isMovingRef.current = true;
  }

  function handleMoveEnd(region: Region, details: Details) {
    const pendingRegion = pendingRegionRef.current;
    isMovingRef.current = false;
    pendingRegionRef.current = null;
    if (pendingRegion) mapRef.current?.animateToRegion(pendingRegion, 0);
    onRegionChangeComplete?.(region, {
      isGesture: details.isGesture && !pendingRegion,
    });
  }

  return (
    <MapView
      {...props}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      // customMapStyle applies the app's theme, which can differ from the system's.
      userInterfaceStyle="light"
      onRegionChangeStart={handleMoveStart}
      onRegionChangeComplete={handleMoveEnd}
    />
  );
}
