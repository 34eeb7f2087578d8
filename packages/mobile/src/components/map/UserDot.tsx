// The device's position, drawn from the app's own foreground watch.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useLocation } from '../../context/LocationContext';
import { useTheme } from '../../context/ThemeContext';
import { toLatLng } from '../../helpers/map/mapRegion';
import { CENTER_ANCHOR, ViewMarker } from './ViewMarker';

/** The halo shows around a cluster that covers the dot. */
const SIZE = 62;
const CENTER = SIZE / 2;

export const UserDot = memo(function UserDot() {
  const { colors } = useTheme();
  const { fix } = useLocation();
  if (!fix) return null;

  const circleProps = { cx: CENTER, cy: CENTER, fill: colors.primary };
  return (
    <ViewMarker
      testID="user-dot"
      accessibilityLabel="Your position"
      coordinate={toLatLng(fix.position)}
      anchor={CENTER_ANCHOR}
    >
      <View collapsable={false} style={styles.container}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circleProps} r={CENTER} fillOpacity={0.2} />
          <Circle
            {...circleProps}
            r={7.5}
            stroke={colors.white}
            strokeWidth={3}
          />
        </Svg>
      </View>
    </ViewMarker>
  );
});

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE },
});
