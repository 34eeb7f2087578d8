import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';

const IOS_DIRECTORY = path.join(__dirname, '../../../ios');

function readProjectFile(relativePath) {
  return readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8');
}

const info = plist.parse(readProjectFile('Hereabouts/Info.plist'));

it('has purpose strings only for the camera, photos and while-in-use location', () => {
  const purposes = Object.entries(info).filter(([key]) =>
    key.includes('UsageDescription')
  );

  expect(Object.fromEntries(purposes)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('camera'),
    NSLocationTemporaryUsageDescriptionDictionary: {
      'confirm-nearby': expect.stringContaining('precise location'),
    },
    NSLocationWhenInUseUsageDescription: expect.stringContaining(
      'while the app is open'
    ),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photos'),
  });
});

it('declares no background mode', () => {
  expect(info.UIBackgroundModes).toBeUndefined();
});

it('compiles no handler for background location', () => {
  expect(readProjectFile('Podfile')).toContain(
    'setup_permissions(%w[Camera LocationAccuracy LocationWhenInUse])'
  );
});

// Its methods take their options as C structs, which only React Native's interop
// layer converts. As a TurboModule it would be given C++ references instead.
it('has a geolocation module that adopts no TurboModule protocol', () => {
  const source = ['h', 'mm']
    .map(extension =>
      readProjectFile(
        `../../../node_modules/@react-native-community/geolocation/ios/RNCGeolocation.${extension}`
      )
    )
    .join('');

  expect(source.match(/^@interface RNCGeolocation .*/gm)).toEqual([
    '@interface RNCGeolocation : RCTEventEmitter',
    '@interface RNCGeolocation () <CLLocationManagerDelegate>',
  ]);
});

it('allows http:// only on the local network', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

it('sets GMSApiKey from GOOGLE_MAPS_IOS_KEY', () => {
  expect(info.GMSApiKey).toBe('$(GOOGLE_MAPS_IOS_KEY)');
});

it('declares no tracking in the privacy manifest', () => {
  const privacy = plist.parse(
    readProjectFile('Hereabouts/PrivacyInfo.xcprivacy')
  );

  expect(privacy.NSPrivacyTracking).toBe(false);
});

it('registers the hereabouts URL scheme', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['hereabouts']);
});

it('sets the associated domain from HEREABOUTS_LINK_HOST', () => {
  expect(
    plist.parse(readProjectFile('Hereabouts/Hereabouts.entitlements'))
  ).toEqual({
    'com.apple.developer.associated-domains': [
      'applinks:$(HEREABOUTS_LINK_HOST)',
    ],
  });
});
