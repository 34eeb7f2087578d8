// The active theme: the user's choice, or the system's colour scheme.

import { createContext, useContext, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../theme/colors';
import { usePreferences } from './PreferencesContext';

const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { theme } = usePreferences().preferences;
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
