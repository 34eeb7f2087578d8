// Text in one of the theme's sizes and colours.

import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/colors';
import {
  MAX_CONTENT_FONT_SCALE,
  MAX_CONTROL_FONT_SCALE,
  TYPOGRAPHY,
  type TextVariant,
} from '../../theme/metrics';

interface AppTextProps extends TextProps {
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

  return (
    <Text
      // At twice its size, one word of a screen title is wider than a small phone.
      maxFontSizeMultiplier={
        isCompact || variant === 'screenTitle'
          ? MAX_CONTROL_FONT_SCALE
          : MAX_CONTENT_FONT_SCALE
      }
      numberOfLines={isCompact ? 1 : undefined}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
