// Context for the center and radius that Feed, Map, Pulse and City query. Votes
// and answers use the device position instead.

import type { Position, RadiusKm } from '@hereabouts/shared';
import { useMemo, useState, type ReactNode } from 'react';
import type { ManualPlace } from '../services/storage/preferences';
import { createRequiredContext } from './createRequiredContext';
import { useFeedFilters } from './FeedFilterContext';
import { useLocation } from './LocationContext';
import { usePreferences } from './PreferencesContext';

interface SearchAreaValue {
  /** Null while there is neither a device position nor a manual area. */
  center: Position | null;
  /** True when `center` does not follow the device. */
  isManual: boolean;
  /** True if the last change of `center` was a short move of the device. */
  isMoving: boolean;
  /** The name of the town chosen in place search, while it is the center. */
  placeName: string | null;
  /** The display name of `center` in distances. Null if it is the device position. */
  centerName: string | null;
  radiusKm: RadiusKm;
  /** Changes with the chosen place or radius, but not as `center` follows the device. */
  areaId: string;
  setRadiusKm: (radiusKm: RadiusKm) => void;
  centerOnPlace: (place: ManualPlace) => void;
  /** Sets a center that is not persisted. */
  centerOnMapPosition: (position: Position) => void;
  centerOnDevice: () => void;
  /** Moves `center` to the latest fix, unless `isManual`. */
  updateCenter: (options?: { isMoving: boolean }) => void;
}

const [SearchAreaContext, useSearchArea] =
  createRequiredContext<SearchAreaValue>('SearchAreaContext');
export { useSearchArea };

export function SearchAreaProvider({ children }: { children: ReactNode }) {
  const { preferences, updatePreferences } = usePreferences();
  const { manualPlace, radiusKm } = preferences;
  const { center: deviceCenter, fix, isMoving, updateCenter } = useLocation();
  const { updateFilters } = useFeedFilters();
  const [mapCenter, setMapCenter] = useState<Position | null>(null);
  const placeCenter = useMemo(
    () => manualPlace && { lat: manualPlace.lat, lng: manualPlace.lng },
    [manualPlace]
  );
  const manualCenter = mapCenter ?? placeCenter;
  const center = manualCenter ?? deviceCenter;
  const isManual = manualCenter !== null || (center !== null && !fix);
  const placeName = mapCenter ? null : (manualPlace?.name ?? null);
  const unnamedCenter = manualCenter ? 'search center' : 'last position';
  const centerName = isManual ? (placeName ?? unnamedCenter) : null;

  const value = useMemo<SearchAreaValue>(() => {
    // A City pulse cell would keep the feed in the previous area.
    const clearCellFilter = () => updateFilters({ cell: null });

    function storeManualPlace(place: ManualPlace | null) {
      clearCellFilter();
      setMapCenter(null);
      updatePreferences({ manualPlace: place, hasPassedLocationGate: true });
    }

    return {
      center,
      isManual,
      isMoving,
      placeName,
      centerName,
      radiusKm,
      areaId: JSON.stringify([isManual && center, radiusKm]),
      setRadiusKm(newRadiusKm) {
        clearCellFilter();
        updatePreferences({ radiusKm: newRadiusKm });
      },
      centerOnPlace: storeManualPlace,
      centerOnMapPosition(position) {
        clearCellFilter();
        setMapCenter(position);
      },
      centerOnDevice() {
        storeManualPlace(null);
        updateCenter();
      },
      updateCenter,
    };
  }, [
    center,
    centerName,
    isManual,
    isMoving,
    placeName,
    radiusKm,
    updateCenter,
    updateFilters,
    updatePreferences,
  ]);

  return <SearchAreaContext value={value}>{children}</SearchAreaContext>;
}
