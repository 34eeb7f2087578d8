// Device services as Jest mocks. The date picker renders as a view that keeps its
// props, so that tests can read and call them.

import { View } from 'react-native';
import { createFix } from './factories';
import { createMockMap } from './mockMap';

function createTokenStorage() {
  let storedToken = null;
  return {
    loadToken: async () => storedToken,
    saveToken: async token => void (storedToken = token),
    clearToken: async () => void (storedToken = null),
  };
}

export function createMockDeviceServices(createSocket) {
  return {
    platform: 'ios',
    apiBaseUrl: 'https://api.example.org',
    linkPrefixes: ['hereabouts://', 'https://api.example.org'],
    location: {
      requestPosition: jest.fn(async () => createFix()),
      getPosition: jest.fn(async () => createFix()),
      watchPosition: jest.fn(() => jest.fn()),
    },
    map: createMockMap(),
    photos: {
      pickPhotos: jest.fn(async () => ({
        status: 'picked',
        uris: ['file:///picked.heic'],
      })),
      importPhoto: jest.fn(async uri => `${uri}.jpg`),
      deletePhoto: jest.fn(async () => {}),
      appendPhotoPart: jest.fn(async (formData, uri) =>
        formData.append('photo', uri)
      ),
    },
    DateTimePicker: props => <View testID="date-time-picker" {...props} />,
    notifications: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      showNotification: jest.fn(async () => {}),
      clearNotifications: jest.fn(async () => {}),
      subscribeToPresses: jest.fn(() => jest.fn()),
    },
    tokenStorage: createTokenStorage(),
    signOutQueueStorage: createTokenStorage(),
    watchConnectivity: jest.fn(() => jest.fn()),
    createSocket,
    shareText: jest.fn(async () => {}),
    openDirections: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    getTimeZone: () => 'America/Chicago',
    uses24HourClock: jest.fn(() => false),
  };
}
