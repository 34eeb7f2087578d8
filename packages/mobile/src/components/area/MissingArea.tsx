// The fallback while the search center is null: `skeleton`, and after a location
// failure a link to Place search.

import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useLocation } from '../../context/LocationContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { LocationNotice } from './LocationNotice';

export function MissingArea({ skeleton }: { skeleton: ReactNode }) {
  const navigation = useNavigation();
  const { failure } = useLocation();
  if (!failure) return skeleton;

  return (
    <>
      <LocationNotice />
      <EmptyState
        icon={MapPin}
        title="Where should we look?"
        message="Without your position, you can still browse any town."
      >
        <Button
          label="Choose a place"
          size="small"
          onPress={() => navigation.navigate('PlaceSearch')}
        />
      </EmptyState>
    </>
  );
}
