// The context that provides the enclosing map to markers and shapes.

import type { MapPrimitives } from '@hereabouts/mobile/src/services/deviceServices';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, useContext, type ComponentProps } from 'react';
import type { NativeSyntheticEvent } from 'react-native';

export type PrimitiveProps<Name extends keyof MapPrimitives> = ComponentProps<
  MapPrimitives[Name]
>;

export interface MapInstance {
  map: MapLibreMap;
  /** Contains circles and polygons, above the streets and below the markers. */
  shapeLayer: HTMLElement;
}

export const MapContext = createContext<MapInstance | null>(null);

export function useMapInstance(): MapInstance {
  const instance = useContext(MapContext);
  if (!instance) throw new Error('Map overlays must be children of MapView');
  return instance;
}

/** Only `nativeEvent` of a synthetic event is provided. */
export function createMapEvent<const Payload>(nativeEvent: Payload) {
  return { nativeEvent } as NativeSyntheticEvent<Payload>;
}
