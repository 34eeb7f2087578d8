// Search-as-you-type for a town.

import { PLACE_QUERY_LENGTH, type Place } from '@hereabouts/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSearchText } from '../../hooks/area/usePlaces';
import { SPACING } from '../../theme/metrics';
import { SearchField } from '../common/SearchField';
import { PlaceResults } from './PlaceResults';

interface PlacePickerProps {
  onSelect: (place: Place) => void;
  /** Shown when no place matches. */
  alternatives?: ReactNode;
  /** Shown until the user types. */
  children: ReactNode;
}

export function PlacePicker({
  onSelect,
  alternatives,
  children,
}: PlacePickerProps) {
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const searchText = useSearchText(text);

  return (
    <>
      <SearchField
        label="Town or city"
        maxLength={PLACE_QUERY_LENGTH.max}
        text={text}
        onChange={setText}
      />
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.results,
          { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        {searchText === '' ? (
          children
        ) : (
          <PlaceResults
            searchText={searchText}
            onSelect={onSelect}
            alternatives={alternatives}
          />
        )}
      </KeyboardAwareScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  results: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
