// Constants and types shared by the preview pages, the dev server and the e2e tests.

import type { Position, Role } from '@hereabouts/shared';

/** Wicker Park, Chicago. */
export const DEMO_CENTER: Position = { lat: 41.908, lng: -87.677 };

export const API_PATH = '/api';
export const CONTROL_PATH = '/control';
export const BASEMAP_PATH = '/basemap.json';

export const DEVICE_STORAGE_KEY = 'preview.device';
export const TOKEN_STORAGE_KEY = 'preview.token';

/** `no_answer`: the permission is granted, but no position fix arrives. */
export type LocationPermission = 'granted' | 'denied' | 'blocked' | 'no_answer';

export interface DeviceState {
  position: Position;
  accuracyM: number;
  permission: LocationPermission;
  isOffline: boolean;
  /** Null uses the browser's color scheme. */
  colorScheme: 'light' | 'dark' | null;
}

export const TEST_LOGINS = [
  { handle: 'maple_walks', role: 'member' },
  { handle: 'north_ave', role: 'member' },
  { handle: 'tamale_fan', role: 'member' },
  { handle: 'bike_lane', role: 'member' },
  { handle: 'kedzie_k', role: 'member' },
  { handle: 'just_moved_in', role: 'member' },
  { handle: 'mod_rosa', role: 'moderator' },
] as const satisfies { handle: string; role: Role }[];

export function getDemoEmail(handle: string): string {
  return `${handle}@demo.example`;
}

export const NEIGHBOR_ACTIONS = ['post', 'confirmation', 'answer'] as const;
export type NeighborAction = (typeof NEIGHBOR_ACTIONS)[number];

export interface MailedCode {
  email: string;
  code: string;
}
