// Spacing, corner radii and the type scale.

import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { control: 12, card: 16, sheet: 22, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Lower than MAX_CONTENT_FONT_SCALE, because bars and chips do not scroll. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
export const MAX_CONTENT_FONT_SCALE = 2;

export const TYPOGRAPHY = {
  screenTitle: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  heading: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  cardTitle: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: '600',
    letterSpacing: -0.2,
  },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  chip: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19 },
  meta: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
