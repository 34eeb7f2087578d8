// Reads and validates the environment variables of a phone build.

const RELEASE_VARIABLES = {
  android: [
    'GOOGLE_MAPS_ANDROID_KEY',
    'ANDROID_KEYSTORE_PATH',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
  ],
  ios: ['GOOGLE_MAPS_IOS_KEY', 'APPLE_TEAM_ID'],
};

/** Returns the API's origin, or null for a debug build that configures none. */
function readApiUrl(environment, { isRelease }) {
  const value = environment.HEREABOUTS_API_URL?.trim() ?? '';
  if (value === '' && !isRelease) return null;

  const schemes = isRelease ? ['https://'] : ['http://', 'https://'];
  const url = URL.parse(value);
  // Socket.IO would read a path as a namespace, so only an origin is valid.
  if (
    !schemes.includes(`${url?.protocol}//`) ||
    url.href !== `${url.origin}/`
  ) {
    throw new Error(
      `HEREABOUTS_API_URL must be an ${schemes.join(' or ')} URL without a path, such as https://api.example.org; received "${value}".`
    );
  }
  return url.origin;
}

function checkReleaseEnvironment(environment, platform) {
  const missingNames = [
    'HEREABOUTS_API_URL',
    ...RELEASE_VARIABLES[platform],
  ].filter(name => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(`A release build requires ${missingNames.join(', ')}.`);
  }
  readApiUrl(environment, { isRelease: true });
}

module.exports = { checkReleaseEnvironment, readApiUrl };
