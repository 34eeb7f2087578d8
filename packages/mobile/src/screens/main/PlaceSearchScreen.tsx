// Moves the search area to a town, or back to the device's position.

import Globe from 'lucide-react-native/icons/globe';
import { AreaOptions } from '../../components/area/AreaOptions';
import { PlacePicker } from '../../components/area/PlacePicker';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useAreaSelection } from '../../hooks/area/useAreaSelection';

export function PlaceSearchScreen() {
  const { selectPlace } = useAreaSelection();

  return (
    <Screen>
      <ScreenHeader title="Choose a place" isModal />
      <PlacePicker onSelect={selectPlace} alternatives={<AreaOptions />}>
        <AreaOptions />
        <EmptyState
          icon={Globe}
          title="Look around anywhere"
          message="See what’s happening in any town. Voting and answering still need you on the spot."
        />
      </PlacePicker>
    </Screen>
  );
}
