// Jest on React Native's preset.

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@notifee',
  '@bam.tech',
  'lucide-react-native',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'uuid',
];

// Formatted times in assertions are the same on every machine.
process.env.TZ = 'America/Chicago';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  // Each screen test file loads the whole app, so workers grow large.
  maxWorkers: 3,
  workerIdleMemoryLimit: '1GB',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};
