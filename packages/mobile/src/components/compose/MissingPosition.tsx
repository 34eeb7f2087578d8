// Replaces the map while there is neither a device position nor a manual area.

import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { LocationNotice } from '../area/LocationNotice';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { ErrorAnchor } from './ErrorAnchor';

export function MissingPosition() {
  const navigation = useNavigation();

  return (
    <ErrorAnchor>
      <Section
        title="Where"
        footnote="Without your position, choose a town and then move the pin."
      >
        <LocationNotice />
        <Button
          label="Choose a place"
          icon={MapPin}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('PlaceSearch')}
        />
      </Section>
    </ErrorAnchor>
  );
}
