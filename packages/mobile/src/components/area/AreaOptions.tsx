// The ways to set the search area without typing a town.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { ActivityIndicator } from 'react-native';
import { useAreaSelection } from '../../hooks/area/useAreaSelection';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { LocationNotice } from './LocationNotice';

export function AreaOptions() {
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
      </RowGroup>
      <LocationNotice />
    </>
  );
}
