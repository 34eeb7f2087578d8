// A Text with a TYPOGRAPHY variant and a theme color.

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
  /** Limits the text to one line and MAX_CONTROL_FONT_SCALE, for bars and chips. */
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
      // At MAX_CONTENT_FONT_SCALE, one word of a `screenTitle` overflows a
      // narrow window.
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
