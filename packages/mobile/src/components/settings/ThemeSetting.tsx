// The Settings section that selects the system, light or dark theme.

import { usePreferences } from '../../context/PreferencesContext';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeSetting() {
  const { preferences, updatePreferences } = usePreferences();

  return (
    <Section title="Appearance">
      <SegmentedControl
        options={THEME_OPTIONS}
        selectedValue={preferences.theme}
        onChange={theme => updatePreferences({ theme })}
      />
    </Section>
  );
}
