import { Linking, Platform } from 'react-native';
import { openDirections } from '../directions';

it.each([
  ['ios', 'https://maps.apple.com/?daddr=41.908000,-87.677000'],
  [
    'android',
    'https://www.google.com/maps/dir/?api=1&destination=41.908000,-87.677000',
  ],
])('opens the maps app of %s', async (platform, expected) => {
  Platform.OS = platform;

  await openDirections({ lat: 41.908, lng: -87.677 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
});
