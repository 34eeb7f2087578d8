// The Settings section that selects kilometers or miles for displayed distances.

import { usePreferences } from '../../context/PreferencesContext';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';

const UNIT_OPTIONS = [
  { value: 'km', label: 'Kilometers' },
  { value: 'mi', label: 'Miles' },
] as const;

export function DistanceUnitSetting() {
  const { preferences, updatePreferences } = usePreferences();

  return (
    <Section title="Distances">
      <SegmentedControl
        options={UNIT_OPTIONS}
        selectedValue={preferences.distanceUnit}
        onChange={distanceUnit => updatePreferences({ distanceUnit })}
      />
    </Section>
  );
}
