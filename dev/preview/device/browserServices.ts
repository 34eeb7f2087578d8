// The browser's implementation of DeviceServices.

import type { DeviceServices } from '@hereabouts/mobile/src/services/deviceServices';
import { API_PATH, TOKEN_STORAGE_KEY } from '../../previewContract';
import { Circle } from '../map/Circle';
import { MapView } from '../map/MapView';
import { Marker } from '../map/Marker';
import { Polygon } from '../map/Polygon';
import { showBanner } from './banners';
import { DateTimePicker } from './DateTimePicker';
import { locationService } from './location';
import { notificationService } from './notifications';
import { photoService } from './photos';
import { createSocket } from './socket';

/** Shows what a phone would hand to another app. */
function showExternalAction(title: string, body: string): Promise<void> {
  showBanner({ id: 'external-action', title, body });
  return Promise.resolve();
}

export const browserServices: DeviceServices = {
  platform: 'ios',
  apiBaseUrl: location.origin + API_PATH,
  location: locationService,
  map: { MapView, Marker, Circle, Polygon },
  photos: photoService,
  DateTimePicker,
  notifications: notificationService,
  tokenStorage: {
    loadToken: () => Promise.resolve(localStorage.getItem(TOKEN_STORAGE_KEY)),
    saveToken(token) {
      localStorage.setItem(TOKEN_STORAGE_KEY, token);
      return Promise.resolve();
    },
    clearToken() {
      localStorage.removeItem(TOKEN_STORAGE_KEY);
      return Promise.resolve();
    },
  },
  createSocket,
  shareText: text => showExternalAction('Share', text),
  openDirections: ({ lat, lng }) =>
    showExternalAction(
      'Maps',
      `Directions to ${lat.toFixed(5)}, ${lng.toFixed(5)}`
    ),
  openSystemSettings: () =>
    showExternalAction('Settings', 'Change the permission beside the phone.'),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: () =>
    !Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
      .hour12,
};
