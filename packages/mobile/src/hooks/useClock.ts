// The current time for rendering, which advances while the component is mounted.

import { useEffect, useState } from 'react';
import { useDeviceServices } from '../context/DeviceServicesContext';
import type { Clock } from '../helpers/format/formatTime';

const DEFAULT_TICK_INTERVAL_MS = 20_000;

export function useClock(tickIntervalMs = DEFAULT_TICK_INTERVAL_MS): Clock {
  const { uses24HourClock } = useDeviceServices();
  const [clock, setClock] = useState(() => ({
    now: new Date(),
    is24Hour: uses24HourClock(),
  }));

  useEffect(() => {
    const timer = setInterval(
      () => setClock({ now: new Date(), is24Hour: uses24HourClock() }),
      tickIntervalMs
    );
    return () => clearInterval(timer);
  }, [tickIntervalMs, uses24HourClock]);

  return clock;
}
