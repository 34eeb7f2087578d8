// Subscribes a component to the shared clock and the device's 12- or 24-hour format.

import { useEffect, useState } from 'react';
import { useDeviceServices } from '../context/DeviceServicesContext';
import type { Clock } from '../helpers/format/formatTime';
import { getNow, subscribeToClock } from '../services/stores/clock';

const DEFAULT_TICK_INTERVAL_MS = 20_000;

export function useClock(tickIntervalMs = DEFAULT_TICK_INTERVAL_MS): Clock {
  const { uses24HourClock } = useDeviceServices();
  const [clock, setClock] = useState(() => ({
    now: getNow(),
    is24Hour: uses24HourClock(),
  }));

  useEffect(
    () =>
      subscribeToClock(tickIntervalMs, () =>
        setClock({ now: getNow(), is24Hour: uses24HourClock() })
      ),
    [tickIntervalMs, uses24HourClock]
  );

  return clock;
}
