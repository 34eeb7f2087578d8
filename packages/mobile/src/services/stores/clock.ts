// The one clock that lists, the map and time labels read.

import { focusManager } from '@tanstack/react-query';

let latestServerTimeMs = 0;
let latestTimestampMs = 0;

export function getNow(): Date {
  return new Date(Math.max(Date.now(), latestServerTimeMs));
}

/**
 * Records that the server's clock has passed `timestamp`. Otherwise a phone whose
 * clock is behind would treat a new post as one that has not started.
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
 * Calls `listener` at every multiple of `intervalMs`, so all listeners tick
 * together and on the full minute. Returns the function that unsubscribes.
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
