// The fallback while the search center is null: `skeleton`, and after a location
// failure a link to Place search.

import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocation } from '../../context/LocationContext';
import { SPACING } from '../../theme/metrics';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { LocationNotice } from './LocationNotice';

interface MissingAreaProps {
  skeleton: ReactNode;
  /** Omits the icon and the text, so that saved posts stay visible. */
  isCompact?: boolean;
}

export function MissingArea({ skeleton, isCompact }: MissingAreaProps) {
  const navigation = useNavigation();
  const { failure } = useLocation();
  if (!failure) return skeleton;

  const button = (
    <Button
      label="Choose a place"
      size="small"
      onPress={() => navigation.navigate('PlaceSearch')}
    />
  );

  return (
    <>
      <LocationNotice />
      {isCompact ? (
        <View style={styles.compactButton}>{button}</View>
      ) : (
        <EmptyState
          icon={MapPin}
          title="Where should we look?"
          message="Without your position, you can still browse any town."
        >
          {button}
        </EmptyState>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compactButton: { marginVertical: SPACING.md },
});
