// Device services as Jest mocks. The map primitives and the date picker render
// as views that keep their props, so that tests can read and call them.

import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createFix } from './factories';

function createTokenStorage() {
  let storedToken = null;
  return {
    loadToken: async () => storedToken,
    saveToken: async token => void (storedToken = token),
    clearToken: async () => void (storedToken = null),
  };
}

export function createMockDeviceServices(createSocket) {
  const animateToRegion = jest.fn();

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return <View testID="map-view" {...props} />;
  }

  return {
    platform: 'ios',
    apiBaseUrl: 'https://api.example.org',
    linkPrefixes: ['hereabouts://', 'https://api.example.org'],
    location: {
      requestPosition: jest.fn(async () => createFix()),
      getPosition: jest.fn(async () => createFix()),
      watchPosition: jest.fn(() => jest.fn()),
    },
    map: {
      MapView,
      Marker: props => <View testID="marker" {...props} />,
      Circle: props => <View testID="circle" {...props} />,
      Polygon: props => <View testID="polygon" {...props} />,
      animateToRegion,
    },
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
