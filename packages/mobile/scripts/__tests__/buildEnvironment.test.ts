import { checkReleaseEnvironment, readApiUrl } from '../buildEnvironment';

const RELEASE = { isRelease: true };
const DEBUG = { isRelease: false };

describe('readApiUrl', () => {
  it('trims surrounding whitespace and a trailing slash', () => {
    const environment = { HEREABOUTS_API_URL: ' https://api.example.org/ ' };

    expect(readApiUrl(environment, RELEASE)).toBe('https://api.example.org');
  });

  it.each([
    undefined,
    '',
    'http://api.example.org',
    'api.example.org',
    'https://example.org/api',
  ])('rejects %p in a release build', value => {
    expect(() => readApiUrl({ HEREABOUTS_API_URL: value }, RELEASE)).toThrow(
      'HEREABOUTS_API_URL must be an https:// URL without a path'
    );
  });

  it('accepts http:// in a debug build', () => {
    const environment = { HEREABOUTS_API_URL: 'http://192.0.2.7:8000' };

    expect(readApiUrl(environment, DEBUG)).toBe('http://192.0.2.7:8000');
  });

  it('returns null without a URL in a debug build', () => {
    expect(readApiUrl({}, DEBUG)).toBeNull();
  });
});

describe('checkReleaseEnvironment', () => {
  const IOS_ENVIRONMENT = {
    HEREABOUTS_API_URL: 'https://api.example.org',
    GOOGLE_MAPS_IOS_KEY: 'key',
    APPLE_TEAM_ID: 'team',
  };

  it('throws an error that lists every missing variable', () => {
    expect(() => checkReleaseEnvironment({}, 'ios')).toThrow(
      'A release build requires HEREABOUTS_API_URL, GOOGLE_MAPS_IOS_KEY, APPLE_TEAM_ID.'
    );
  });

  it('rejects an http:// API URL', () => {
    const environment = {
      ...IOS_ENVIRONMENT,
      HEREABOUTS_API_URL: 'http://api.example.org',
    };

    expect(() => checkReleaseEnvironment(environment, 'ios')).toThrow(
      'must be an https:// URL'
    );
  });

  it("does not require the other platform's variables", () => {
    expect(() => checkReleaseEnvironment(IOS_ENVIRONMENT, 'ios')).not.toThrow();
  });
});
