// The city's hexagons on a map, with a pulse on each cell that has gained a post.

import type { CityCell, Position } from '@hereabouts/shared';
import {
  calculateCameraRadiusM,
  type CityActivity,
} from '../../helpers/map/cityCells';
import { getRegionAround } from '../../helpers/map/mapRegion';
import { RADII } from '../../theme/metrics';
import { ThemedMap } from '../map/ThemedMap';
import { CellPolygon } from './CellPolygon';
import { PulseMarker } from './PulseMarker';

interface CityMapProps extends CityActivity {
  center: Position;
  /** After a gesture, the camera moves only for another `cityKey` or the first post. */
  cityKey: string;
  onCellPress: (cell: CityCell) => void;
}

// Lifts Google's logo above the rounded corners of the panel.
const MAP_PADDING = { top: 0, right: 0, bottom: RADII.sheet, left: 0 };

export function CityMap({
  center,
  cells,
  pulses,
  cityKey,
  onCellPress,
}: CityMapProps) {
  return (
    <ThemedMap
      testID="city-map"
      targetRegion={getRegionAround(
        center,
        calculateCameraRadiusM(center, cells)
      )}
      cameraKey={JSON.stringify([cityKey, cells.length > 0])}
      mapPadding={MAP_PADDING}
    >
      {cells.map(cell => (
        <CellPolygon key={cell.h3_cell} cell={cell} onPress={onCellPress} />
      ))}
      {pulses.map(pulse => (
        <PulseMarker
          key={`${pulse.cell.h3_cell} ${pulse.endsAtMs}`}
          pulse={pulse}
          onPress={onCellPress}
        />
      ))}
    </ThemedMap>
  );
}
