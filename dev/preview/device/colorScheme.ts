// Makes the media query behind `useColorScheme` follow the device state.

import { loadDeviceState, subscribeToDeviceState } from './deviceState';

const matchBrowserMedia = window.matchMedia.bind(window);
const darkQuery = matchBrowserMedia('(prefers-color-scheme: dark)');

function isDarkScheme(): boolean {
  const { colorScheme } = loadDeviceState();
  return colorScheme
    ? colorScheme === 'dark'
    : matchBrowserMedia(darkQuery.media).matches;
}

function applyColorScheme() {
  document.documentElement.style.colorScheme =
    loadDeviceState().colorScheme ?? 'light dark';
  darkQuery.dispatchEvent(
    new MediaQueryListEvent('change', { matches: isDarkScheme() })
  );
}

Object.defineProperty(darkQuery, 'matches', { get: isDarkScheme });
window.matchMedia = query =>
  query === darkQuery.media ? darkQuery : matchBrowserMedia(query);

applyColorScheme();
subscribeToDeviceState(applyColorScheme);
