// Shows the search radius and opens the choice of radii.

import { RADIUS_OPTIONS_KM, type RadiusKm } from '@hereabouts/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { OptionSheet } from '../common/OptionSheet';

const RADIUS_DESCRIPTIONS: Record<RadiusKm, string> = {
  1: 'A short walk',
  3: 'Your neighborhood',
  5: 'A bike ride',
  10: 'Across town',
};

export function RadiusChip() {
  const { radiusKm, setRadiusKm } = useSearchArea();
  const { formatRadius } = useDistanceFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const radius = formatRadius(radiusKm * 1_000);

  return (
    <>
      <Chip
        label={radius}
        accessibilityLabel={`Radius, ${radius}`}
        trailing={<Icon icon={ChevronDown} size={15} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="How far to look"
          options={RADIUS_OPTIONS_KM.map(optionKm => ({
            label: formatRadius(optionKm * 1_000),
            description: RADIUS_DESCRIPTIONS[optionKm],
            isSelected: optionKm === radiusKm,
            onPress: () => setRadiusKm(optionKm),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
