// Listens to a MapLibre event for as long as the component is mounted.

import type { MapEventType, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

export function useMapEvent<Name extends keyof MapEventType>(
  map: MapLibreMap | undefined,
  name: Name,
  listener: (event: MapEventType[Name]) => void
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const subscription = map?.on(name, event => handleEvent(event));
    return () => subscription?.unsubscribe();
  }, [map, name]);
}
