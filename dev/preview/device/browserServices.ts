// The browser's implementation of DeviceServices.

import type { DeviceServices } from '@hereabouts/mobile/src/services/deviceServices';
import { watchReachability } from '@hereabouts/mobile/src/services/network';
import { API_PATH } from '../../previewContract';
import { Circle } from '../map/Circle';
import { MapView } from '../map/MapView';
import { Marker } from '../map/Marker';
import { Polygon } from '../map/Polygon';
import { showBanner } from './banners';
import { watchConnection } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { locationService } from './location';
import { notificationService } from './notifications';
import { photoService } from './photos';
import { createSocket } from './socket';
import { signOutQueueStorage, tokenStorage } from './tokenStorage';

/** Shows a banner with the data that a phone would pass to another app. */
function showExternalAction(title: string, body: string): Promise<void> {
  showBanner({ id: 'external-action', title, body });
  return Promise.resolve();
}

const apiBaseUrl = location.origin + API_PATH;

export const browserServices: DeviceServices = {
  platform: 'ios',
  apiBaseUrl,
  // In a browser, React Navigation's linking would rewrite the preview's URL.
  linkPrefixes: [],
  location: locationService,
  map: { MapView, Marker, Circle, Polygon },
  photos: photoService,
  DateTimePicker,
  notifications: notificationService,
  tokenStorage,
  signOutQueueStorage,
  watchConnectivity: listener =>
    watchReachability(apiBaseUrl, watchConnection, listener),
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
