// Context for the active Theme, from the `theme` preference or the system color scheme.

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
  // useColorScheme() reflects setColorScheme() only after a native event, so an
  // explicit `theme` takes precedence over it.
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
