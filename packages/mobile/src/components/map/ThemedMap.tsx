// The base of every map: the theme's style, a declarative camera, and recovery
// after Android detaches the native view (docs/phone.md, "Library defects").

import { useIsFocused } from '@react-navigation/native';
import {
  Fragment,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentProps,
} from 'react';
import { StyleSheet } from 'react-native';
import type { Details, Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { normalizeRegion } from '../../helpers/map/mapRegion';
import type { MapHandle, MapPrimitives } from '../../services/deviceServices';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from '../../theme/mapStyles';

interface ThemedMapProps extends Omit<
  ComponentProps<MapPrimitives['MapView']>,
  'ref' | 'onMapReady' | 'onRegionChangeComplete'
> {
  /** The camera keeps this region inside `mapPadding` until a gesture. */
  targetRegion?: Region | null;
  /** After a gesture, the camera moves again when this changes. Defaults to `targetRegion`. */
  cameraKey?: string;
  onRegionChange?: (region: Region, isGesture: boolean) => void;
}

const MOVE_DURATION_MS = 350;
// On Android a new mapPadding cancels a running move, so it must arrive first.
const MOVE_DELAY_MS = 60;

export function ThemedMap({
  targetRegion = null,
  cameraKey = JSON.stringify(targetRegion),
  onRegionChange,
  onPress,
  children,
  ...mapProps
}: ThemedMapProps) {
  const { MapView } = useDeviceServices().map;
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const mapRef = useRef<MapHandle>(null);
  const isFollowingTargetRef = useRef(true);
  const isMovePendingRef = useRef(false);
  // Android repeats onMapReady each time that the screen returns.
  const [readyCount, setReadyCount] = useState(0);

  useEffect(() => {
    isFollowingTargetRef.current = true;
  }, [cameraKey]);

  const moveCamera = useEffectEvent(() => {
    isMovePendingRef.current = false;
    if (targetRegion) mapRef.current?.animateToRegion(targetRegion, durationMs);
  });
  // A map that is not ready, or is on a hidden screen, drops camera commands.
  const canMove = isFocused && readyCount > 0 && targetRegion !== null;
  const targetJson = JSON.stringify(targetRegion);

  // This also corrects initialRegion, which Android fits before the padding.
  useEffect(() => {
    isMovePendingRef.current = canMove && isFollowingTargetRef.current;
    if (!isMovePendingRef.current) return undefined;
    const timer = setTimeout(() => moveCamera(), MOVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [cameraKey, canMove, mapProps.mapPadding, readyCount, targetJson]);

  function handleRegionChange(region: Region, details: Details) {
    // iOS repeats the last move's isGesture, which must not cancel a newer move.
    const isGesture = Boolean(details.isGesture) && !isMovePendingRef.current;
    if (isGesture) isFollowingTargetRef.current = false;
    onRegionChange?.(normalizeRegion(region), isGesture);
  }

  // An Android map that is detached before its first onMapReady draws no children.
  if (!isFocused && readyCount === 0) return null;
  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      initialRegion={targetRegion ?? undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReadyCount(count => count + 1)}
      onRegionChangeComplete={handleRegionChange}
      onPress={event => {
        // A press on a marker bubbles up to the map.
        if (event.nativeEvent.action !== 'marker-press') onPress?.(event);
      }}
      {...mapProps}
    >
      {/* Android restores children with their first props, or not at all. */}
      <Fragment key={Math.max(1, readyCount)}>{children}</Fragment>
    </MapView>
  );
}
