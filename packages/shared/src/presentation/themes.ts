// The light and dark palettes. Each color has 4.5:1 contrast on its tint.

import type { Category } from '../schemas/postKinds';

export interface ColorPair {
  color: string;
  tint: string;
}

const LIGHT_COLORS = {
  background: '#F4F4F8',
  surface: '#FFFFFF',
  /** The selected segment of a control that lies on `fill`. */
  raised: '#FFFFFF',
  fill: '#EAEAF0',
  border: '#E1E1E8',
  text: '#111114',
  secondaryText: '#63636B',
  primary: '#0B62E0',
  primaryTint: '#E7F0FE',
  onPrimary: '#FFFFFF',
  verified: '#147A3D',
  verifiedTint: '#E3F6EA',
  unverified: '#565B6B',
  unverifiedTint: '#EAEAF0',
  disputed: '#C22D1E',
  disputedTint: '#FDEAE7',
  warning: '#8A5600',
  warningTint: '#FFF2D9',
  switchTrack: '#C4C4CE',
  // The same in both palettes.
  brand: '#0B62E0',
  white: '#FFFFFF',
  black: '#000000',
  scrim: '#00000099',
};

type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** The colors that have a tint. */
export const TONES = [
  'primary',
  'verified',
  'unverified',
  'disputed',
  'warning',
] as const;
export type Tone = (typeof TONES)[number];

export interface Theme {
  isDark: boolean;
  colors: Colors;
  categoryColors: Record<Category, ColorPair>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  categoryColors: {
    food_truck: { color: '#B24A00', tint: '#FFEEDF' },
    traffic: { color: '#8A6100', tint: '#FFF4D1' },
    safety: { color: '#B81F4B', tint: '#FDE7EE' },
    lost_pet: { color: '#7A3FD1', tint: '#F1E9FE' },
    garage_sale: { color: '#0A7478', tint: '#DEF5F5' },
    popup: { color: '#B02A93', tint: '#FCE8F7' },
    deal: { color: '#4C7300', tint: '#EDF7D8' },
    event: { color: '#3B4FD8', tint: '#E8EBFE' },
    other: { color: '#565B6B', tint: '#EAEAF0' },
  },
};

const DARK_FILL = '#2D2D33';

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    background: '#111114',
    surface: '#1F1F23',
    raised: '#4A4A52',
    fill: DARK_FILL,
    border: '#303036',
    text: '#F5F5F7',
    secondaryText: '#A4A4AD',
    primary: '#5AA2FF',
    primaryTint: '#14284A',
    onPrimary: '#06142B',
    verified: '#4CD381',
    verifiedTint: '#13301F',
    unverified: '#B4B8C5',
    unverifiedTint: DARK_FILL,
    disputed: '#FF8577',
    disputedTint: '#3D1A16',
    warning: '#FFC65C',
    warningTint: '#3A2A0C',
    switchTrack: '#4A4A52',
  },
  categoryColors: {
    food_truck: { color: '#FFA463', tint: DARK_FILL },
    traffic: { color: '#F5C84C', tint: DARK_FILL },
    safety: { color: '#FF86A5', tint: DARK_FILL },
    lost_pet: { color: '#C0A0FF', tint: DARK_FILL },
    garage_sale: { color: '#55D0D4', tint: DARK_FILL },
    popup: { color: '#F592DF', tint: DARK_FILL },
    deal: { color: '#AEDB55', tint: DARK_FILL },
    event: { color: '#9DAAFF', tint: DARK_FILL },
    other: { color: '#B4B8C5', tint: DARK_FILL },
  },
};
