// Makes Jest's environment match the phone, with each library's own mock.

import '@shopify/flash-list/jestSetup';

// Hermes and React Native lack these, so code that uses one must fail here too.
delete Intl.RelativeTimeFormat;
delete Intl.PluralRules;
delete Intl.Segmenter;
Object.defineProperty(crypto, 'randomUUID', { value: undefined });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// The test renderer has no native views, and the bottom sheet warns without one.
Object.defineProperty(require('react-native'), 'findNodeHandle', {
  value: () => 1,
});
