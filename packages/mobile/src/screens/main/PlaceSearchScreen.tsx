// Moves the search area to a town, or back to the device's position.

import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { ActivityIndicator } from 'react-native';
import { LocationNotice } from '../../components/area/LocationNotice';
import { PlacePicker } from '../../components/area/PlacePicker';
import { EmptyState } from '../../components/common/EmptyState';
import { IconTile } from '../../components/common/IconTile';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useLocateUser } from '../../hooks/area/useLocateUser';

export function PlaceSearchScreen() {
  const navigation = useNavigation();
  const { centerOnPlace } = useSearchArea();
  const { updateFilters } = useFeedFilters();

  function leaveForNewArea() {
    updateFilters({ cell: null });
    navigation.goBack();
  }
  const { locateUser, isLocating } = useLocateUser(leaveForNewArea);

  return (
    <Screen>
      <ScreenHeader title="Choose a place" isModal />
      <PlacePicker
        onSelect={place => {
          leaveForNewArea();
          centerOnPlace(place);
        }}
      >
        <RowGroup>
          <Row
            title="Use my location"
            titleColor="primary"
            leading={<IconTile icon={LocateFixed} />}
            trailing={isLocating && <ActivityIndicator />}
            onPress={locateUser}
          />
        </RowGroup>
        <LocationNotice />
        <EmptyState
          icon={Globe}
          title="Look around anywhere"
          message="See what’s happening in any town. Voting and answering still need you on the spot."
        />
      </PlacePicker>
    </Screen>
  );
}
