// Search-as-you-type for a town.

import { PLACE_QUERY_LENGTH, type Place } from '@hereabouts/shared';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/metrics';
import { AppTextInput } from '../common/AppTextInput';
import { Icon } from '../common/Icon';
import { RoundButton } from '../common/RoundButton';
import { PlaceResults } from './PlaceResults';

interface PlacePickerProps {
  onSelect: (place: Place) => void;
  /** Shown until the user types. */
  children: ReactNode;
}

export function PlacePicker({ onSelect, children }: PlacePickerProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');

  return (
    <>
      <View style={[styles.searchBar, { backgroundColor: colors.fill }]}>
        <Icon icon={Search} size={18} color="secondaryText" />
        <AppTextInput
          aria-label="Town or city"
          placeholder="Town or city"
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          maxLength={PLACE_QUERY_LENGTH.max}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        {text !== '' && (
          <RoundButton
            icon={X}
            variant="plain"
            color="secondaryText"
            accessibilityLabel="Clear search"
            onPress={() => setText('')}
          />
        )}
      </View>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.results,
          { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        {text.trim() === '' ? (
          children
        ) : (
          <PlaceResults text={text} onSelect={onSelect} />
        )}
      </KeyboardAwareScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
  },
  input: { flex: 1 },
  results: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
