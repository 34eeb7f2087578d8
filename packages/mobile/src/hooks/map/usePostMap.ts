// The state and actions of the Map tab: pins, selection, sheet and camera.

import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import type { EdgePadding } from 'react-native-maps';
import { useSearchArea } from '../../context/SearchAreaContext';
import {
  getPostRegion,
  getSearchRegion,
} from '../../helpers/map/cameraRegions';
import { toPosition } from '../../helpers/map/mapRegion';
import { arePinsColocated, type PinGroup } from '../../helpers/map/pinGroups';
import type { TabScreenProps } from '../../navigation/types';
import { useLocateUser } from '../area/useLocateUser';
import { useBackButton } from '../useBackButton';
import { useMapCamera } from './useMapCamera';
import { useMapPins } from './useMapPins';
import { useMapSelection } from './useMapSelection';

type MapScreenProps = TabScreenProps<'Map'>;

export function usePostMap(mapPadding: EdgePadding) {
  const navigation = useNavigation<MapScreenProps['navigation']>();
  const linkedPostId = useRoute<MapScreenProps['route']>().params?.postId;
  const { center, radiusKm, areaId, centerOnMapPosition } = useSearchArea();
  const [hasTriedLocating, setHasTriedLocating] = useState(false);

  const { searchId, ...area } = useMapPins();
  const { pins, linkedPin, selectedIds, isSheetExpanded, dispatch } =
    useMapSelection(area.areaPins, searchId);

  const defaultRegion = useMemo(
    () =>
      linkedPin ? getPostRegion(linkedPin) : getSearchRegion(center, radiusKm),
    [center, linkedPin, radiusKm]
  );
  const { resetCamera, centerOnGroup, zoomToGroup, ...camera } = useMapCamera({
    defaultRegion,
    mapPadding,
    isPaused: isSheetExpanded,
  });
  const { locateUser, isLocating } = useLocateUser(resetCamera);

  // Stable, so that the memoized markers do not render again.
  const openGroup = useCallback(
    (group: PinGroup) => {
      if (arePinsColocated(group)) {
        dispatch({
          type: 'selectPosts',
          postIds: group.pins.map(pin => pin.id),
        });
        centerOnGroup(group);
      } else {
        dispatch({ type: 'clear' });
        zoomToGroup(group);
      }
    },
    [centerOnGroup, dispatch, zoomToGroup]
  );

  function showSummary() {
    dispatch({ type: 'clear' });
  }

  function returnToUser() {
    showSummary();
    setHasTriedLocating(true);
    locateUser();
  }

  const handleNewTarget = useEffectEvent(resetCamera);
  useEffect(() => handleNewTarget(), [areaId]);

  useEffect(() => {
    if (!linkedPostId) return;
    dispatch({ type: 'selectLinkedPost', postId: linkedPostId });
    handleNewTarget();
    // Consumed, so that the same post can be opened again.
    navigation.setParams({ postId: undefined });
  }, [dispatch, linkedPostId, navigation]);

  const isFocused = useIsFocused();
  useBackButton(
    showSummary,
    isFocused && (isSheetExpanded || selectedIds.size > 0)
  );

  return {
    ...camera,
    ...area,
    pins,
    selectedIds,
    isSheetExpanded,
    isLocating,
    hasTriedLocating,
    setIsSheetExpanded: (isExpanded: boolean) =>
      dispatch({ type: 'moveSheet', isExpanded }),
    openGroup,
    showSummary,
    returnToUser,
    searchVisibleArea: () =>
      centerOnMapPosition(toPosition(camera.visibleRegion)),
  };
}

export type PostMap = ReturnType<typeof usePostMap>;
