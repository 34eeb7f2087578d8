// Moves the search area to any point: the user pans the map under a fixed pin.

import type { Position } from '@hereabouts/shared';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { IconPin } from '../../components/map/IconPin';
import { PinControls } from '../../components/map/PinControls';
import { ShadedCircle } from '../../components/map/ShadedCircle';
import { ThemedMap } from '../../components/map/ThemedMap';
import { useSearchArea } from '../../context/SearchAreaContext';
import { getSearchRegion } from '../../helpers/map/cameraRegions';
import { toPosition } from '../../helpers/map/mapRegion';
import { usePlaceAt } from '../../hooks/area/usePlaces';
import type { StackScreenProps } from '../../navigation/types';

const BUTTON_STEP_M = 500;

/** To about 100 m, so that a map centered on the device does not store its position. */
function roundPosition({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export function ChooseOnMapScreen({
  navigation,
}: StackScreenProps<'ChooseOnMap'>) {
  const { center, radiusKm, centerOnPlace } = useSearchArea();
  // `position` is null on the world map, until the first gesture or press.
  const [{ position, isFromGesture }, setPin] = useState({
    position: center,
    isFromGesture: false,
  });
  const place = usePlaceAt(position);

  function moveCamera(newPosition: Position) {
    setPin({ position: newPosition, isFromGesture: false });
  }

  function confirmPosition() {
    if (!position) return;
    // Also closes the search screen under this one.
    navigation.pop(2);
    centerOnPlace({ ...roundPosition(position), name: null });
  }

  return (
    <Screen>
      <ScreenHeader title="Choose on the map" />
      <View style={styles.map}>
        <ThemedMap
          testID="area-map"
          targetRegion={
            isFromGesture ? null : getSearchRegion(position, radiusKm)
          }
          onRegionChange={(region, isGesture) => {
            if (isGesture)
              setPin({ position: toPosition(region), isFromGesture: true });
          }}
          onPress={event =>
            moveCamera(toPosition(event.nativeEvent.coordinate))
          }
        >
          {position && (
            <ShadedCircle
              center={position}
              radiusM={radiusKm * 1_000}
              tone="primary"
              variant="light"
            />
          )}
        </ThemedMap>
        <View style={styles.upperHalf}>
          <IconPin icon={Search} />
        </View>
      </View>
      {center && position && (
        <PinControls
          position={position}
          stepM={BUTTON_STEP_M}
          onChange={moveCamera}
        />
      )}
      <BottomBar>
        <View>
          <AppText role="heading" variant="cardTitle" numberOfLines={1}>
            {position && place ? `Near ${place.name}` : 'Pick a spot'}
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            Move the map or tap where you want to look.
          </AppText>
        </View>
        <Button
          label="Use this area"
          isDisabled={!position}
          onPress={confirmPosition}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  // Puts the pin's tip at the center of the map.
  upperHalf: {
    height: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
