// The phone's stored preferences.

import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { createRequiredContext } from './createRequiredContext';
import {
  storedPreferences,
  type Preferences,
} from '../services/storage/preferences';

interface PreferencesValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

interface PreferencesProviderProps {
  initialPreferences: Preferences;
  children: ReactNode;
}

const [PreferencesContext, usePreferences] =
  createRequiredContext<PreferencesValue>('PreferencesContext');
export { usePreferences };

export function PreferencesProvider({
  initialPreferences,
  children,
}: PreferencesProviderProps) {
  const [preferences, setPreferences] = useState(initialPreferences);

  useEffect(() => {
    void storedPreferences.save(preferences);
  }, [preferences]);

  const updatePreferences = useCallback(
    (changes: Partial<Preferences>) =>
      setPreferences(current => ({ ...current, ...changes })),
    []
  );
  const value = useMemo(
    () => ({ preferences, updatePreferences }),
    [preferences, updatePreferences]
  );

  return <PreferencesContext value={value}>{children}</PreferencesContext>;
}
