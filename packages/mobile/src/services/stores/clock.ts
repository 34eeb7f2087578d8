// The shared clock of lists, the map and time labels.

import { focusManager } from '@tanstack/react-query';

let latestServerTimeMs = 0;
let latestTimestampMs = 0;

export function getNow(): Date {
  return new Date(Math.max(Date.now(), latestServerTimeMs));
}

/**
 * Sets a lower bound for getNow(). Otherwise a device whose clock is behind the
 * server's would treat a new post as not started.
 */
export function recordServerTime(timestamp: string): void {
  latestServerTimeMs = Math.max(latestServerTimeMs, Date.parse(timestamp));
}

/** Returns the current time, strictly greater than at any earlier call. */
export function takeTimestampMs(): number {
  latestTimestampMs = Math.max(Date.now(), latestTimestampMs + 1);
  return latestTimestampMs;
}

export function resetClock(): void {
  latestTimestampMs = 0;
  latestServerTimeMs = 0;
}

/**
 * Calls `listener` at every multiple of `intervalMs`, so that all listeners are
 * aligned with each other and with the minute. Returns the unsubscribe
 * function.
 */
export function subscribeToClock(
  intervalMs: number,
  listener: () => void
): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      intervalMs - (Date.now() % intervalMs)
    );
  }

  scheduleTick();
  // Timers are suspended in the background.
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}
