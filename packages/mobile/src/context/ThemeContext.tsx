// The active theme: the user's choice, or the system's colour scheme.

import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../theme/colors';
import { usePreferences } from './PreferencesContext';

const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { theme } = usePreferences().preferences;
  // The native scheme: the override set below, or else the system's. It changes
  // only with a later native event, so a chosen theme does not wait for it.
  const nativeScheme = useColorScheme();
  const isDark = (theme === 'system' ? nativeScheme : theme) === 'dark';

  // Date dialogs, share sheets and text menus follow the native scheme.
  useEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
