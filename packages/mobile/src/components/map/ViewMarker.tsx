// A marker drawn from its children. The native map snapshots them until
// tracksViewChanges goes off, so a new appearance needs a new `key`.

import { useEffect, useState, type ComponentProps } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import type { MapPrimitives } from '../../services/deviceServices';

// SVG children have no load event, so they get a fixed time to draw.
const DRAW_DURATION_MS = 500;

export function ViewMarker(
  markerProps: Omit<
    ComponentProps<MapPrimitives['Marker']>,
    'tracksViewChanges'
  >
) {
  const { Marker } = useDeviceServices().map;
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Marker {...markerProps} tracksViewChanges={!isDrawn} />;
}
