// A map marker. By default its press bubbles to the map's onPress, which would
// clear the selection that the press has just made.

import type { ComponentProps } from 'react';
import { Marker } from 'react-native-maps';
import type { MapPrimitives } from '../services/deviceServices';

type GoogleMapMarkerProps = ComponentProps<MapPrimitives['Marker']>;

export function GoogleMapMarker(props: GoogleMapMarkerProps) {
  return <Marker {...props} stopPropagation />;
}
