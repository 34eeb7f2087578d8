// The state and actions of the Map tab: pins, selection, sheet and camera.

import { getDisplayPosition, sortInFeedOrder } from '@hereabouts/shared';
import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import type { MapPressEvent } from 'react-native-maps';
import { useSearchArea } from '../../context/SearchAreaContext';
import {
  getBoundingRegion,
  getPostRegion,
  getSearchRegion,
  isStreetZoom,
} from '../../helpers/map/cameraRegions';
import { toPosition } from '../../helpers/map/mapRegion';
import {
  arePinsColocated,
  arePinsEqual,
  findAreaAt,
  type PinGroup,
} from '../../helpers/map/pinGroups';
import type { TabScreenProps } from '../../navigation/types';
import { createPinSelector } from '../../services/stores/postLists';
import { getMapQueryOptions } from '../../services/stores/postQueries';
import { useLocateUser } from '../area/useLocateUser';
import { usePostSearch } from '../feed/usePostSearch';
import { usePostSelector } from '../post/usePostSelector';
import { useSavedAtMs } from '../post/useSavedAtMs';
import { useBackButton } from '../useBackButton';
import { usePollingInterval, useRooms } from '../useLiveUpdates';
import { useMapCamera } from './useMapCamera';
import { useMapSelection } from './useMapSelection';

type MapScreenProps = TabScreenProps<'Map'>;

/** The pins of the search, with the request that loads them. */
function useMapPins() {
  const isFocused = useIsFocused();
  const { search, searchId, follows } = usePostSearch();
  const query = useQuery({
    ...getMapQueryOptions(search, searchId),
    enabled: isFocused && search.center !== null,
    refetchInterval: usePollingInterval(),
  });
  useRooms(isFocused ? query.data?.roomIds : [], () => void query.refetch());

  const maxDistanceM = query.data?.maxDistanceM ?? null;
  const selectPins = useMemo(
    () => createPinSelector(search, follows, maxDistanceM),
    [follows, maxDistanceM, search]
  );
  const coverage = query.data?.coverage;
  const areaPins = usePostSelector(
    useCallback(
      (state, now) => selectPins(state, now, coverage),
      [coverage, selectPins]
    ),
    {
      isEqual: arePinsEqual,
      isEnabled: isFocused,
    }
  );
  const pinIds = useMemo(() => areaPins.map(pin => pin.id), [areaPins]);
  const savedAtMs = useSavedAtMs(query, pinIds, { isEnabled: isFocused });

  return {
    query,
    searchId,
    areaPins,
    isTruncated: maxDistanceM !== null,
    savedAtMs,
  };
}

export function usePostMap() {
  const navigation = useNavigation<MapScreenProps['navigation']>();
  const linkedPostId = useRoute<MapScreenProps['route']>().params?.postId;
  const { center, radiusKm } = useSearchArea();
  const [hasTriedLocating, setHasTriedLocating] = useState(false);

  const { searchId, ...area } = useMapPins();
  const { pins, linkedPin, selectedIds, isSheetExpanded, dispatch } =
    useMapSelection(area.areaPins, searchId);

  const savedPins = center ? null : area.areaPins;
  const defaultRegion = useMemo(() => {
    if (linkedPin) return getPostRegion(linkedPin);
    return savedPins?.length
      ? getBoundingRegion(savedPins.map(getDisplayPosition), radiusKm * 1_000)
      : getSearchRegion(center, radiusKm);
  }, [center, linkedPin, radiusKm, savedPins]);
  const camera = useMapCamera(defaultRegion);
  const { resetCamera, centerOnGroup, zoomToGroup } = camera;
  const { locateUser, isLocating } = useLocateUser(resetCamera);

  // Stable, so that the memoized markers do not render again.
  const openGroup = useCallback(
    (group: PinGroup) => {
      if (arePinsColocated(group)) {
        dispatch({
          type: 'selectPosts',
          postIds: sortInFeedOrder(group.pins, group.position).map(
            pin => pin.id
          ),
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

  /** A Circle has no press event, so a press on the map selects the area under it. */
  function handleMapPress({ nativeEvent }: MapPressEvent) {
    const canSelectArea =
      selectedIds.size === 0 &&
      !isSheetExpanded &&
      !isStreetZoom(camera.visibleRegion);
    const pressedArea =
      canSelectArea && findAreaAt(pins, toPosition(nativeEvent.coordinate));
    if (pressedArea) openGroup(pressedArea);
    else showSummary();
  }

  const handleNewTarget = useEffectEvent(resetCamera);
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
    ...area,
    mapProps: {
      initialRegion: defaultRegion,
      // The expanded sheet leaves no space to fit a region in.
      targetRegion: isSheetExpanded ? null : camera.targetRegion,
      onRegionChange: camera.handleRegionChange,
      onPress: handleMapPress,
    },
    visibleRegion: camera.visibleRegion,
    hasPannedAway: camera.hasPannedAway,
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
    searchVisibleArea: camera.centerSearchOnCamera,
  };
}

export type PostMap = ReturnType<typeof usePostMap>;
