// Compiles the app, and inlines the API address from the build's environment.

const { readApiUrl } = require('./scripts/buildEnvironment');

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-define',
      {
        HEREABOUTS_API_URL: readApiUrl(process.env, {
          isRelease: api.env('production'),
        }),
      },
    ],
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
});
