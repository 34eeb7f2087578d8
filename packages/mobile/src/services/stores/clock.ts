// The shared clock of lists, the map and time labels. It follows the server's
// clock, because the device's can be wrong.

import { focusManager } from '@tanstack/react-query';

const DATE_HEADER_RESOLUTION_MS = 1_000;

/** The server's time minus the device's. */
let offsetMs = 0;
let latestServerTimeMs = 0;
let latestTimestampMs = 0;

export function getNow(): Date {
  return new Date(Math.max(Date.now() + offsetMs, latestServerTimeMs));
}

/**
 * Clamps `offsetMs` to the range that a response's Date header allows. The server
 * wrote `dateHeader` between the device times `sentAtMs` and Date.now().
 */
export function synchronizeClock(dateHeader: string, sentAtMs: number): void {
  const serverTimeMs = Date.parse(dateHeader);
  const minOffsetMs = serverTimeMs - Date.now();
  const maxOffsetMs = serverTimeMs + DATE_HEADER_RESOLUTION_MS - sentAtMs;
  if (offsetMs < minOffsetMs) offsetMs = minOffsetMs;
  if (offsetMs > maxOffsetMs) offsetMs = maxOffsetMs;
}

/**
 * Sets a lower bound for getNow(), which can lag the server by a round trip and
 * would then treat a new post as not started.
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
  offsetMs = 0;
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
