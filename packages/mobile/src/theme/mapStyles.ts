// Desaturated Google Maps styles, so that pins are the only saturated color.

import type { MapStyleElement } from 'react-native-maps';

type MapPalette = Record<
  'land' | 'water' | 'park' | 'road' | 'highway' | 'label',
  string
>;

const HIDDEN = [{ visibility: 'off' }];

function createMapStyle(palette: MapPalette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { featureType: 'poi.business', stylers: HIDDEN },
    { featureType: 'transit', stylers: HIDDEN },
    {
      featureType: 'poi.park',
      elementType: 'geometry',
      stylers: [{ color: palette.park }],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: palette.water }],
    },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{ color: palette.road }],
    },
    {
      featureType: 'road.highway',
      elementType: 'geometry',
      stylers: [{ color: palette.highway }],
    },
  ];
}

export const LIGHT_MAP_STYLE = createMapStyle({
  land: '#EFEFEA',
  water: '#B5D6F5',
  park: '#D0E8CB',
  road: '#FFFFFF',
  highway: '#FBE3AC',
  label: '#63636B',
});

// Darker than `colors.surface`, because shadows are invisible on a dark background.
export const DARK_MAP_STYLE = createMapStyle({
  land: '#101114',
  water: '#0E1C30',
  park: '#122117',
  road: '#222329',
  highway: '#34353C',
  label: '#A4A4AD',
});
