// Calls `onChange` during the render in which the user has chosen another radius
// or place. A centre that only follows the walking user does not count.

import { useState } from 'react';
import { useSearchArea } from '../../context/SearchAreaContext';

/** `onChange` may only set state of the calling component. */
export function useAreaChange(onChange: () => void): void {
  const area = useSearchArea();
  const [previousArea, setPreviousArea] = useState(area);
  if (area === previousArea) return;

  setPreviousArea(area);
  const isNewPlace =
    area.center !== previousArea.center &&
    (area.isManual || previousArea.isManual);
  if (isNewPlace || area.radiusKm !== previousArea.radiusKm) onChange();
}
