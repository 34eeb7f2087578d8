// A button that sets the next larger radius. Renders nothing at the largest.

import { RADIUS_OPTIONS_KM } from '@hereabouts/shared';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { Button } from '../common/Button';

export function WidenRadiusButton() {
  const { radiusKm, setRadiusKm } = useSearchArea();
  const { formatRadius } = useDistanceFormat();
  const nextRadiusKm = RADIUS_OPTIONS_KM.find(optionKm => optionKm > radiusKm);
  if (!nextRadiusKm) return null;

  return (
    <Button
      label="Widen radius"
      accessibilityLabel={`Widen radius to ${formatRadius(nextRadiusKm * 1_000)}`}
      variant="secondary"
      size="small"
      onPress={() => setRadiusKm(nextRadiusKm)}
    />
  );
}
