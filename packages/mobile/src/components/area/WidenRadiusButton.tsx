// Offers the next larger radius, unless the radius is already the largest.

import { RADIUS_OPTIONS_KM } from '@hereabouts/shared';
import { useSearchArea } from '../../context/SearchAreaContext';
import { Button } from '../common/Button';

export function WidenRadiusButton() {
  const { radiusKm, setRadiusKm } = useSearchArea();
  const nextRadiusKm = RADIUS_OPTIONS_KM.find(optionKm => optionKm > radiusKm);
  if (!nextRadiusKm) return null;

  return (
    <Button
      label="Widen radius"
      accessibilityLabel={`Widen radius to ${nextRadiusKm} km`}
      variant="secondary"
      size="small"
      onPress={() => setRadiusKm(nextRadiusKm)}
    />
  );
}
