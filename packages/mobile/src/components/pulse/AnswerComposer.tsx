// The input for an answer, with its Send button.

import { ANSWER_LENGTH, countCharacters } from '@hereabouts/shared';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAnswerForm } from '../../hooks/pulse/useAnswerForm';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { AppTextInput } from '../common/AppTextInput';
import { CharacterCounter } from '../common/CharacterCounter';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const MIN_COUNTED_LENGTH = 200;

export function AnswerComposer({ questionId }: { questionId: string }) {
  const { colors } = useTheme();
  const { control, isSubmitting, submitForm } = useAnswerForm(questionId);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'text' });
  const length = countCharacters(value);

  return (
    <>
      {(error !== undefined || length >= MIN_COUNTED_LENGTH) && (
        <View style={styles.caption}>
          <CharacterCounter text={value} maxLength={ANSWER_LENGTH.max} />
          <FieldError message={error?.message} />
        </View>
      )}
      <View style={styles.row}>
        <AppTextInput
          aria-label="Your answer"
          placeholder="Share what you see"
          multiline
          value={value}
          onChangeText={onChange}
          style={[styles.input, { backgroundColor: colors.fill }]}
        />
        <Touchable
          aria-label="Send answer"
          disabled={length === 0 || isSubmitting}
          onPress={submitForm}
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
