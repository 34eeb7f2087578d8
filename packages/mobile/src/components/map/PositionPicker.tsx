// A small map on which the user moves a pin by dragging, tapping or buttons.

import type { Position } from '@hereabouts/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  getRegionAround,
  toLatLng,
  toPosition,
} from '../../helpers/map/mapRegion';
import { RADII } from '../../theme/metrics';
import { PinControls } from './PinControls';
import { ThemedMap } from './ThemedMap';
import { ViewMarker } from './ViewMarker';

interface PositionPickerProps {
  position: Position;
  onChange: (position: Position) => void;
  /** The camera keeps this much around the pin in view. */
  visibleRadiusM: number;
  pin: ReactNode;
  /** Changes whenever `pin` looks different. */
  pinKey?: string;
  height?: number;
  /** Other map features, such as a circle. */
  children?: ReactNode;
}

export function PositionPicker({
  position,
  onChange,
  visibleRadiusM,
  pin,
  pinKey,
  height = 200,
  children,
}: PositionPickerProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.frame, { backgroundColor: colors.surface }]}>
      <View style={{ height }}>
        <ThemedMap
          testID="position-picker"
          targetRegion={getRegionAround(position, visibleRadiusM)}
          onPress={event => onChange(toPosition(event.nativeEvent.coordinate))}
        >
          {children}
          <ViewMarker
            key={pinKey}
            draggable
            accessibilityLabel="Pin"
            coordinate={toLatLng(position)}
            onDragEnd={event =>
              onChange(toPosition(event.nativeEvent.coordinate))
            }
          >
            {pin}
          </ViewMarker>
        </ThemedMap>
      </View>
      <PinControls position={position} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADII.card },
});
