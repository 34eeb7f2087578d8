// The input for an answer or an update, with its Send button.

import { countCharacters } from '@hereabouts/shared';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useController, type Control } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { AppTextInput } from './AppTextInput';
import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface MessageComposerProps {
  control: Control<{ text: string }>;
  noun: 'answer' | 'update';
  placeholder: string;
  maxLength: number;
  isSubmitting: boolean;
  onSubmit: () => void;
}

const MIN_COUNTED_LENGTH = 200;

export function MessageComposer({
  control,
  noun,
  placeholder,
  maxLength,
  isSubmitting,
  onSubmit,
}: MessageComposerProps) {
  const { colors } = useTheme();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'text' });
  const length = countCharacters(value);

  return (
    <>
      {(error !== undefined || length >= MIN_COUNTED_LENGTH) && (
        <View style={styles.caption}>
          <CharacterCounter text={value} maxLength={maxLength} />
          <FieldError message={error?.message} />
        </View>
      )}
      <View style={styles.row}>
        <AppTextInput
          aria-label={`Your ${noun}`}
          placeholder={placeholder}
          multiline
          value={value}
          onChangeText={onChange}
          style={[styles.input, { backgroundColor: colors.fill }]}
        />
        <Touchable
          aria-label={`Send ${noun}`}
          disabled={length === 0 || isSubmitting}
          onPress={onSubmit}
          style={[styles.sendButton, { backgroundColor: colors.primary }]}
        >
          {isSubmitting ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon icon={ArrowUp} color="onPrimary" strokeWidth={2.6} />
          )}
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    maxHeight: 120,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADII.sheet,
  },
  sendButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
