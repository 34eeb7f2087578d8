// Moves the search area to a town or to the device, and closes the current screen.

import type { Place } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useLocateUser } from './useLocateUser';

export function useAreaSelection() {
  const navigation = useNavigation();
  const { centerOnPlace } = useSearchArea();

  function selectPlace(place: Place) {
    navigation.goBack();
    centerOnPlace(place);
  }

  return { selectPlace, ...useLocateUser(() => navigation.goBack()) };
}
