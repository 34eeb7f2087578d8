import { describe, expect, it } from 'vitest';
import { parseConfig, parseDatabaseUrl } from '../config';
import { StartupError } from '../StartupError';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://app:secret@db.example.org/hereabouts',
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'Hereabouts <hello@example.org>',
  AUTH_SECRET: 'sixteen-or-more-characters',
  PHOTO_DIRECTORY: '/srv/photos',
};

describe('parseConfig', () => {
  it('uses the defaults for absent and empty variables', () => {
    expect(parseConfig({ ...REQUIRED_VARIABLES, PORT: '' })).toMatchObject({
      port: 3_000,
      trustedProxyCount: 0,
      readLimitPerMinute: 3_000,
      contactEmail: 'hello@example.org',
      logLevel: 'info',
    });
  });

  it('normalizes PUBLIC_URL and ANDROID_CERT_FINGERPRINTS', () => {
    const fingerprint = Array(32).fill('AB').join(':');

    const config = parseConfig({
      ...REQUIRED_VARIABLES,
      PUBLIC_URL: 'https://example.org/',
      ANDROID_CERT_FINGERPRINTS: `${fingerprint}, ${fingerprint.toLowerCase()}`,
    });

    expect(config).toMatchObject({
      publicUrl: 'https://example.org',
      androidCertFingerprints: [fingerprint, fingerprint],
    });
  });

  it.each([
    ['AUTH_SECRET', 'short', 'must have at least 16 characters'],
    ['SMTP_URL', 'mail.example.org', 'must start with smtp:// or smtps://'],
    [
      'DATABASE_URL',
      'postgres://app:se#cret@db.example.org/hereabouts',
      'must be a URL, with special characters in its password percent-encoded',
    ],
    ['PORT', 'http', 'must be an integer from 0 to 65535'],
    ['PORT', '70000', 'must be an integer from 0 to 65535'],
    ['TRUSTED_PROXY_COUNT', 'true', 'must be an integer from 0 to 100'],
    ['READ_LIMIT_PER_MINUTE', '0', 'must be a positive integer'],
    [
      'PUBLIC_URL',
      'https://example.org/app',
      'must be an http:// or https:// URL without a path',
    ],
    [
      'APPLE_TEAM_ID',
      'ABCDE12345.app.hereabouts',
      'must be 10 capital letters or digits',
    ],
    [
      'ANDROID_CERT_FINGERPRINTS',
      'AB:CD',
      'must be comma-separated SHA-256 fingerprints of 32 colon-separated bytes',
    ],
    ['LOG_LEVEL', 'all', 'must be one of debug, info, warn, error, silent'],
  ])(
    'rejects %s=%s with a message that omits the value',
    (name, value, problem) => {
      expect(() =>
        parseConfig({ ...REQUIRED_VARIABLES, [name]: value })
      ).toThrow(new StartupError(`Invalid environment: ${name} ${problem}.`));
    }
  );
});

describe('parseDatabaseUrl', () => {
  it('accepts the URL of a Unix socket', () => {
    const url = 'postgresql://app@/hereabouts?host=/run/postgresql';

    expect(parseDatabaseUrl({ DATABASE_URL: url })).toBe(url);
  });
});
