import notifee from '@notifee/react-native';
import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { App } from '../../../App';
import { nativeDeviceServices } from '../nativeDeviceServices';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock')
);
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock')
);
jest.mock('react-native-share', () => ({}));
jest.mock('../../../App', () => ({ App: jest.fn(() => null) }));
jest.mock('../../config/apiBaseUrl', () => ({
  resolveApiBaseUrl: () => 'https://api.example.org',
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');

it('registers the root component as "Hereabouts"', () => {
  expect(registerComponent.mock.lastCall[0]).toBe('Hereabouts');
});

it('passes nativeDeviceServices to App', () => {
  const [, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();

  render(<Root />);

  expect(App.mock.lastCall[0].deviceServices).toBe(nativeDeviceServices);
});

it("registers notifee's background handler", () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});
