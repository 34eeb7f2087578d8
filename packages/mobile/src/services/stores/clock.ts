// The one clock that lists, the map and time labels read.

let latestServerTimeMs = 0;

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

export function resetClock(): void {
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
  return () => clearTimeout(timer);
}
