// Builds the MapLibre style, with the colors of a Google Maps style array.

import type {
  FilterSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import type { MapStyleElement } from 'react-native-maps';
import { BASEMAP_PATH } from '../../previewContract';

function readColors(googleStyle: MapStyleElement[]) {
  function findColor(featureType?: string, elementType = 'geometry') {
    const stylers: { color?: string }[] = googleStyle
      .filter(
        rule =>
          rule.featureType === featureType && rule.elementType === elementType
      )
      .flatMap(rule => rule.stylers);
    return stylers.findLast(styler => styler.color)?.color;
  }

  return {
    land: findColor() ?? '#F0EFEB',
    water: findColor('water') ?? '#B5D7F4',
    park: findColor('poi.park') ?? '#CFE8C9',
    road: findColor('road') ?? '#FFFFFF',
    highway: findColor('road.highway') ?? '#FBE3AC',
    label: findColor(undefined, 'labels.text.fill') ?? '#7C7C85',
  };
}

function selectKind(kind: string) {
  const filter: FilterSpecification = ['==', ['get', 'kind'], kind];
  return { id: kind, source: 'basemap', filter };
}

function createAreaLayer(kind: string, color: string): LayerSpecification {
  return { ...selectKind(kind), type: 'fill', paint: { 'fill-color': color } };
}

/** `width` is in pixels at zoom 12. */
function createRoadLayer(
  kind: string,
  color: string,
  width: number
): LayerSpecification {
  return {
    ...selectKind(kind),
    type: 'line',
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.5],
        ['zoom'],
        9,
        width * 0.3,
        18,
        width * 11,
      ],
    },
  };
}

export function createMapStyle(
  googleStyle: MapStyleElement[] = []
): StyleSpecification {
  const colors = readColors(googleStyle);

  function createLabelLayer(
    kind: string,
    placement: 'point' | 'line',
    minZoom: number
  ): LayerSpecification {
    return {
      ...selectKind(kind),
      type: 'symbol',
      minzoom: minZoom,
      layout: {
        'symbol-placement': placement,
        'text-field': ['get', 'name'],
        'text-font': ['Phone System'],
        'text-size': 11,
        'text-padding': placement === 'point' ? 36 : 8,
      },
      paint: {
        'text-color': colors.label,
        'text-halo-color': colors.land,
        'text-halo-width': 1,
      },
    };
  }

  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      basemap: {
        type: 'geojson',
        data: location.origin + BASEMAP_PATH,
        maxzoom: 14,
      },
    },
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: { 'background-color': colors.land },
      },
      createAreaLayer('park', colors.park),
      createAreaLayer('water', colors.water),
      createRoadLayer('street', colors.road, 1),
      createRoadLayer('arterial', colors.road, 2.4),
      createRoadLayer('highway', colors.highway, 4),
      createLabelLayer('road_label', 'line', 13.5),
      createLabelLayer('place_label', 'point', 11),
    ],
  };
}
