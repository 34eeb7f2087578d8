// A labeled text input that is bound to a react-hook-form field.

import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** Shows a CharacterCounter with this `maxLength`. */
  counterLimit?: number;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  counterLimit,
  style,
  ...inputProps
}: TextFieldProps<Values>) {
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <View style={styles.field}>
      <View style={styles.captionRow}>
        <AppText variant="chip" color="secondaryText">
          {label}
        </AppText>
        {counterLimit !== undefined && (
          <CharacterCounter text={value} maxLength={counterLimit} />
        )}
      </View>
      <AppTextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        style={[
          styles.input,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.disputed : colors.border,
          },
          style,
        ]}
        {...inputProps}
      />
      <View style={styles.footer}>
        <FieldError message={error?.message} />
        {!error && hint !== undefined && (
          <AppText variant="secondary" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  footer: { paddingHorizontal: SPACING.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
