// Context for the device's Preferences. Saves each change to storage.

import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {
  createDistanceFormat,
  type DistanceFormat,
} from '../helpers/format/distanceFormat';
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
// A separate context, so that other preference changes do not re-render the cards.
const [DistanceFormatContext, useDistanceFormat] =
  createRequiredContext<DistanceFormat>('DistanceFormatContext');
export { useDistanceFormat, usePreferences };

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
  const distanceFormat = useMemo(
    () => createDistanceFormat(preferences.distanceUnit),
    [preferences.distanceUnit]
  );

  return (
    <PreferencesContext value={value}>
      <DistanceFormatContext value={distanceFormat}>
        {children}
      </DistanceFormatContext>
    </PreferencesContext>
  );
}
