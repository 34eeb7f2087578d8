// An unlabeled TextInput with the theme's typography and colors.

import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  MAX_CONTENT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  TYPOGRAPHY,
} from '../../theme/metrics';

interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const { colors, isDark } = useTheme();

  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_CONTENT_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
