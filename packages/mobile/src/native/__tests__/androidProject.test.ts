import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ANDROID_DIRECTORY = path.join(__dirname, '../../../android');

function readProjectFile(relativePath) {
  return readFileSync(path.join(ANDROID_DIRECTORY, relativePath), 'utf8');
}

function findAll(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

const manifest = readProjectFile('app/src/main/AndroidManifest.xml');

it('declares only the network, foreground location and notifications', () => {
  expect(
    findAll(manifest, /<uses-permission(?![^>]*"remove")[^>]*\.(\w+)"/g)
  ).toEqual([
    'INTERNET',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'POST_NOTIFICATIONS',
  ]);
});

it('removes background location if a library declares it', () => {
  expect(manifest).toMatch(/ACCESS_BACKGROUND_LOCATION"\s+tools:node="remove"/);
});

it('sets usesCleartextTraffic from a manifest placeholder', () => {
  expect(manifest).toContain('usesCleartextTraffic="${usesCleartextTraffic}"');
});

it('sets the Maps key from the googleMapsKey placeholder', () => {
  expect(findAll(manifest, /geo\.API_KEY"\s+android:value="(.*)"/g)).toEqual([
    '${googleMapsKey}',
  ]);
});

it('sets adjustResize and edgeToEdgeEnabled for the keyboard insets', () => {
  expect(manifest).toContain('windowSoftInputMode="adjustResize"');
  expect(readProjectFile('gradle.properties')).toContain(
    'edgeToEdgeEnabled=true'
  );
});

it("declares notifee's local Maven repository", () => {
  expect(readProjectFile('build.gradle')).toContain(
    '$rootDir/../../../node_modules/@notifee/react-native/android/libs'
  );
});

it('references only node_modules paths that exist', () => {
  const scripts = ['settings.gradle', 'build.gradle', 'app/build.gradle']
    .map(readProjectFile)
    .join('');
  const packagePaths = findAll(
    scripts,
    /(?:node_modules|\$nodeModules)\/([^"%]+)/g
  );

  const missingPaths = packagePaths.filter(
    packagePath =>
      !existsSync(
        path.join(ANDROID_DIRECTORY, '../../../node_modules', packagePath)
      )
  );

  expect(packagePaths).toContain('@react-native/gradle-plugin');
  expect(missingPaths).toEqual([]);
});

it('opens /p/ links of the configured host, and hereabouts:// links', () => {
  expect(findAll(manifest, /<data (.*) \/>/g)).toEqual([
    'android:scheme="https" android:host="${linkHost}" android:pathPrefix="/p/"',
    'android:scheme="hereabouts"',
  ]);
});
