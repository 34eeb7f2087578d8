// The city's hexagons on a map, with a pulse on the cell that last grew.

import type { CityCell, Position } from '@hereabouts/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  calculateCameraRadiusM,
  calculateCellCenter,
} from '../../helpers/map/cityCells';
import { getRegionAround } from '../../helpers/map/mapRegion';
import type { MapHandle } from '../../services/deviceServices';
import { RADII } from '../../theme/metrics';
import { ThemedMap } from '../map/ThemedMap';
import { CellPolygon } from './CellPolygon';
import { PulseMarker } from './PulseMarker';

interface CityMapProps {
  center: Position;
  cells: CityCell[];
  /** The camera moves when this changes, and otherwise stays the user's. */
  cameraKey: string;
  lastGrownCell: CityCell | null;
  onCellPress: (cell: CityCell) => void;
}

// Lifts Google's logo above the rounded corners of the panel.
const MAP_PADDING = { top: 0, right: 0, bottom: RADII.sheet, left: 0 };

export function CityMap({
  center,
  cells,
  cameraKey,
  lastGrownCell,
  onCellPress,
}: CityMapProps) {
  const mapRef = useRef<MapHandle>(null);
  const getCityRegion = () =>
    getRegionAround(center, calculateCameraRadiusM(center, cells));
  const [initialRegion] = useState(getCityRegion);
  const [isMapReady, setIsMapReady] = useState(false);

  const showCity = useEffectEvent(() =>
    mapRef.current?.animateToRegion(getCityRegion())
  );
  useEffect(() => {
    if (isMapReady) showCity();
  }, [cameraKey, isMapReady]);

  return (
    <ThemedMap
      ref={mapRef}
      initialRegion={initialRegion}
      mapPadding={isMapReady ? MAP_PADDING : undefined}
      onMapReady={() => setIsMapReady(true)}
    >
      {cells.map(cell => (
        <CellPolygon key={cell.h3_cell} cell={cell} onPress={onCellPress} />
      ))}
      {lastGrownCell && (
        <PulseMarker
          key={`${lastGrownCell.h3_cell} ${lastGrownCell.post_count}`}
          position={calculateCellCenter(lastGrownCell)}
        />
      )}
    </ThemedMap>
  );
}
