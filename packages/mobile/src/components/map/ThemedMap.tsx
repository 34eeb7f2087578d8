// The map in the theme's style: flat, north up, without Google's own controls.

import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { MapPrimitives } from '../../services/deviceServices';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from '../../theme/mapStyles';

export function ThemedMap({
  onPress,
  ...mapProps
}: ComponentProps<MapPrimitives['MapView']>) {
  const { MapView } = useDeviceServices().map;
  const { isDark } = useTheme();

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={event => {
        // A press on a marker bubbles up to the map.
        if (event.nativeEvent.action !== 'marker-press') onPress?.(event);
      }}
      {...mapProps}
    />
  );
}
