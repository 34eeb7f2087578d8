// The focused text input at the top of a search screen, with a button that clears it.

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/metrics';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface SearchFieldProps {
  label: string;
  maxLength: number;
  text: string;
  onChange: (text: string) => void;
}

export function SearchField({
  label,
  maxLength,
  text,
  onChange,
}: SearchFieldProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon icon={Search} size={18} color="secondaryText" />
      <AppTextInput
        aria-label={label}
        placeholder={label}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        maxLength={maxLength}
        value={text}
        onChangeText={onChange}
        style={styles.input}
      />
      {text !== '' && (
        <RoundButton
          icon={X}
          variant="plain"
          color="secondaryText"
          accessibilityLabel="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
  },
  input: { flex: 1 },
});
