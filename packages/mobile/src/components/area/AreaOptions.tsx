// The "Use my location" and "Choose on the map" rows of the search screens.

import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { ActivityIndicator } from 'react-native';
import { useAreaSelection } from '../../hooks/area/useAreaSelection';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { LocationNotice } from './LocationNotice';

export function AreaOptions() {
  const navigation = useNavigation();
  const { locateUser, isLocating } = useAreaSelection();

  return (
    <>
      <RowGroup>
        <Row
          title="Use my location"
          titleColor="primary"
          leading={<IconTile icon={LocateFixed} />}
          trailing={isLocating && <ActivityIndicator />}
          onPress={locateUser}
        />
        <Row
          title="Choose on the map"
          titleColor="primary"
          leading={<IconTile icon={MapPinned} />}
          onPress={() => navigation.navigate('ChooseOnMap')}
        />
      </RowGroup>
      <LocationNotice />
    </>
  );
}
