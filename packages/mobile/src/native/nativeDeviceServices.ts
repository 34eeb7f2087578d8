// The native implementation of DeviceServices.

import { APP_URL_PREFIX } from '@hereabouts/shared';
import { Linking, Platform } from 'react-native';
import { getTimeZone, uses24HourClock } from 'react-native-localize';
import { Marker, Polygon } from 'react-native-maps';
import { resolveApiBaseUrl } from '../config/apiBaseUrl';
import type { DeviceServices } from '../services/deviceServices';
import { watchReachability } from '../services/network';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { watchConnection } from './connection';
import { openDirections } from './directions';
import { GoogleMapCircle } from './GoogleMapCircle';
import { GoogleMapView } from './GoogleMapView';
import { IosDateTimePicker } from './IosDateTimePicker';
import { location } from './location';
import { notifications } from './notifications';
import { appendPhotoPart, deletePhoto, importPhoto } from './photoFiles';
import { pickPhotos } from './photoPicker';
import { shareText } from './share';
import { createSocket } from './socket';
import { signOutQueueStorage, tokenStorage } from './tokenStorage';

const isIos = Platform.OS === 'ios';
const apiBaseUrl = resolveApiBaseUrl();

export const nativeDeviceServices: DeviceServices = {
  platform: isIos ? 'ios' : 'android',
  apiBaseUrl,
  linkPrefixes: [APP_URL_PREFIX, apiBaseUrl],
  location,
  map: { MapView: GoogleMapView, Marker, Circle: GoogleMapCircle, Polygon },
  photos: { pickPhotos, importPhoto, deletePhoto, appendPhotoPart },
  DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
  notifications,
  tokenStorage,
  signOutQueueStorage,
  watchConnectivity: listener =>
    watchReachability(apiBaseUrl, watchConnection, listener),
  createSocket: token => createSocket(apiBaseUrl, token),
  shareText,
  openDirections,
  openSystemSettings: () => Linking.openSettings(),
  getTimeZone,
  uses24HourClock,
};
