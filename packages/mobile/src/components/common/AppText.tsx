// Text in one of the theme's sizes and colors.

import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/colors';
import {
  MAX_CONTENT_FONT_SCALE,
  MAX_CONTROL_FONT_SCALE,
  TYPOGRAPHY,
  type TextVariant,
} from '../../theme/metrics';

// React Native's renderer ignores minimumFontScale: its minimum is always 4 pt.
interface AppTextProps extends Omit<TextProps, 'minimumFontScale'> {
  variant?: TextVariant;
  color?: ColorName;
  /** For bars and chips: one line, and limited growth with large system text. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCompact = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const textStyle = [TYPOGRAPHY[variant], { color: colors[color] }, style];

  return (
    <Text
      // At twice its size, one word of a screen title is wider than a small phone.
      maxFontSizeMultiplier={
        isCompact || variant === 'screenTitle'
          ? MAX_CONTROL_FONT_SCALE
          : MAX_CONTENT_FONT_SCALE
      }
      numberOfLines={isCompact ? 1 : undefined}
      // If layout rounds the height below a fixed lineHeight, no font size fits
      // and iOS uses the minimum (React Native issue 52642).
      style={
        textProps.adjustsFontSizeToFit
          ? { ...StyleSheet.flatten(textStyle), lineHeight: undefined }
          : textStyle
      }
      {...textProps}
    />
  );
}
