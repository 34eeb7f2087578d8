import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createPost } from '../../__tests__/support/factories';
import { dependencies } from '../../__tests__/support/testServer';
import { createApp } from '../../createApp';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

function fetchWithConfig(path, changes = {}) {
  const config = { ...dependencies.config, ...changes };
  return supertest(createApp({ ...dependencies, config })).get(path);
}

it.each([APPLE_PATH, ANDROID_PATH])(
  'responds to %s with 404 if its variable is unset',
  async path => {
    expect((await fetchWithConfig(path)).status).toBe(404);
  }
);

it('associates /p/* with the app of APPLE_TEAM_ID', async () => {
  const response = await fetchWithConfig(APPLE_PATH, {
    appleTeamId: 'ABCDE12345',
  });

  expect(response.body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.hereabouts'], components: [{ '/': '/p/*' }] },
  ]);
});

it('lists ANDROID_CERT_FINGERPRINTS in assetlinks.json', async () => {
  const response = await fetchWithConfig(ANDROID_PATH, {
    androidCertFingerprints: ['AB:CD'],
  });

  expect(response.body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'app.hereabouts',
    sha256_cert_fingerprints: ['AB:CD'],
  });
});

it('builds og:url from PUBLIC_URL', async () => {
  const path = `/p/${(await createPost()).id}`;

  const response = await fetchWithConfig(path, {
    publicUrl: 'https://example.org',
  });

  expect(response.text).toContain(
    `"og:url" content="https://example.org${path}"`
  );
});
