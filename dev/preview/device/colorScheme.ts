// Makes the media query behind `useColorScheme` follow the app's override, then
// the device state, then the browser.

import { loadDeviceState, subscribeToDeviceState } from './deviceState';

type ColorScheme = 'light' | 'dark';

const matchBrowserMedia = window.matchMedia.bind(window);
const darkQuery = matchBrowserMedia('(prefers-color-scheme: dark)');
let appScheme: ColorScheme | null = null;

function getChosenScheme(): ColorScheme | null {
  return appScheme ?? loadDeviceState().colorScheme;
}

function isDarkScheme(): boolean {
  const scheme = getChosenScheme();
  return scheme
    ? scheme === 'dark'
    : matchBrowserMedia(darkQuery.media).matches;
}

function applyColorScheme() {
  document.documentElement.style.colorScheme =
    getChosenScheme() ?? 'light dark';
  darkQuery.dispatchEvent(
    new MediaQueryListEvent('change', { matches: isDarkScheme() })
  );
}

export function overrideColorScheme(scheme: ColorScheme | null): void {
  appScheme = scheme;
  applyColorScheme();
}

Object.defineProperty(darkQuery, 'matches', { get: isDarkScheme });
window.matchMedia = query =>
  query === darkQuery.media ? darkQuery : matchBrowserMedia(query);

applyColorScheme();
subscribeToDeviceState(applyColorScheme);
