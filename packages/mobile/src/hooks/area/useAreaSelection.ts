// Moves the search area to a town or to the device, and closes the current screen.

import type { Place } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useLocateUser } from './useLocateUser';

export function useAreaSelection() {
  const navigation = useNavigation();
  const { centerOnPlace } = useSearchArea();
  const { updateFilters } = useFeedFilters();

  function closeScreen() {
    updateFilters({ cell: null });
    navigation.goBack();
  }

  function selectPlace(place: Place) {
    closeScreen();
    centerOnPlace(place);
  }

  return { selectPlace, ...useLocateUser(closeScreen) };
}
