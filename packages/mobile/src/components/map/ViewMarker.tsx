// A marker drawn from its children. The native map snapshots them until
// tracksViewChanges goes off, so a new appearance needs a new `key`.

import { useEffect, useState, type ComponentProps } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { MapPrimitives } from '../../services/deviceServices';

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

// SVG children have no load event, so they get a fixed time to draw.
const DRAW_DURATION_MS = 500;

export function ViewMarker(
  markerProps: Omit<
    ComponentProps<MapPrimitives['Marker']>,
    'tracksViewChanges'
  >
) {
  const { Marker } = useDeviceServices().map;
  const scheme = useTheme().isDark ? 'dark' : 'light';
  const [drawnScheme, setDrawnScheme] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setDrawnScheme(scheme), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [scheme]);

  return (
    <Marker
      key={scheme}
      {...markerProps}
      tracksViewChanges={drawnScheme !== scheme}
    />
  );
}
