// The Lucide icons that shared definitions name. The app maps each name to a
// component, and the server's pages inline the SVG file of that name.

export type IconName =
  | 'armchair'
  | 'at-sign'
  | 'badge-check'
  | 'badge-percent'
  | 'calendar-days'
  | 'camera'
  | 'check'
  | 'circle-alert'
  | 'circle-dashed'
  | 'clock'
  | 'eye'
  | 'eye-off'
  | 'flag'
  | 'heart'
  | 'heart-handshake'
  | 'locate-fixed'
  | 'lock'
  | 'map'
  | 'map-pin'
  | 'megaphone'
  | 'megaphone-off'
  | 'messages-square'
  | 'paw-print'
  | 'shield-alert'
  | 'shield-check'
  | 'smartphone'
  | 'store'
  | 'traffic-cone'
  | 'trash'
  | 'triangle-alert'
  | 'truck';

/** The SVG paths of the Hereabouts mark, in a view box of 100 by 100. */
export const LOGO_PATHS = {
  pin: 'M50 14 L78 28 L78 60 L50 88 L22 60 L22 28 Z',
  check: 'M37 46 L46 55 L63 38',
};
