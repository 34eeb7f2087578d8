import { TurboModuleRegistry } from 'react-native';
import { resolveApiBaseUrl } from '../apiBaseUrl';

function setBundleUrl(scriptURL) {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });
}

afterEach(() => jest.restoreAllMocks());

it("prefers the configured URL to Metro's host", () => {
  setBundleUrl('http://localhost:8081/index.bundle');

  expect(resolveApiBaseUrl('https://api.example.org')).toBe(
    'https://api.example.org'
  );
});

it.each([
  ['a simulator', 'http://localhost:8081', 'http://localhost:3000'],
  ['an emulator', 'http://10.0.2.2:8081', 'http://10.0.2.2:3000'],
  ['a phone', 'http://192.168.1.20:8081', 'http://192.168.1.20:3000'],
])("uses Metro's host on %s", (_device, metroUrl, expected) => {
  setBundleUrl(`${metroUrl}/index.bundle?dev=true`);

  expect(resolveApiBaseUrl(null)).toBe(expected);
});

it('throws an error with "npm run dev" for a file:// bundle URL', () => {
  setBundleUrl('file:///Hereabouts.app/main.jsbundle');

  expect(() => resolveApiBaseUrl(null)).toThrow('Run `npm run dev`');
});
