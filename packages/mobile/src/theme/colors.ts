// Re-exports the shared themes, and defines shadows and applyOpacity.

export { DARK_THEME, LIGHT_THEME } from '@hereabouts/shared';
export type { ColorName, ColorPair, Theme, Tone } from '@hereabouts/shared';

export const SHADOWS = {
  card: '0 1px 3px #0000000F',
  floating: '0 3px 10px #00000029',
};

/** Appends an alpha channel to a #RRGGBB color. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
