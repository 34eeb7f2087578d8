// An auto-growing text field of the post form, with a character counter.

import { countCharacters } from '@hereabouts/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../theme/metrics';
import { AppTextInput } from '../common/AppTextInput';
import { CharacterCounter } from '../common/CharacterCounter';
import { FieldRow } from './FieldRow';

interface TextRowProps {
  label: string;
  placeholder: string;
  value: string;
  maxLength: number;
  onChange: (value: string) => void;
  onBlur: () => void;
  hint?: string;
  error?: string;
  allowsLineBreaks?: boolean;
  isVerbatim?: boolean;
}

// Above this length, the counter moves below the input.
const MAX_INLINE_COUNTER_LENGTH = 20;

export function TextRow({
  label,
  placeholder,
  value,
  maxLength,
  onChange,
  onBlur,
  hint,
  error,
  allowsLineBreaks = false,
  isVerbatim = false,
}: TextRowProps) {
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(value);
  const isCounterInline = length <= MAX_INLINE_COUNTER_LENGTH;
  // The footer counter stays after a blur, to avoid a layout shift.
  const hasCounter = !isCounterInline || (isFocused && length > 0);
  const counter = hasCounter && (
    <View style={isCounterInline ? styles.inlineCounter : styles.footerCounter}>
      <CharacterCounter text={value} maxLength={maxLength} />
    </View>
  );

  return (
    <FieldRow
      label={label}
      hint={hint}
      error={error}
      footer={!isCounterInline && counter}
    >
      <View style={styles.control}>
        <AppTextInput
          aria-label={label}
          accessibilityHint={hint}
          multiline
          scrollEnabled={false}
          placeholder={placeholder}
          value={value}
          autoCapitalize={isVerbatim ? 'none' : 'sentences'}
          autoCorrect={!isVerbatim}
          returnKeyType={allowsLineBreaks ? 'default' : 'done'}
          submitBehavior={allowsLineBreaks ? 'newline' : 'blurAndSubmit'}
          onChangeText={text =>
            onChange(allowsLineBreaks ? text : text.replace(/[\r\n]+/g, ' '))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={styles.input}
        />
        {isCounterInline && counter}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    paddingTop: 11,
    paddingBottom: 11,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
  inlineCounter: { paddingBottom: 13 },
  footerCounter: {
    alignSelf: 'flex-end',
    marginTop: -SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
