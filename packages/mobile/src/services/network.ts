// Watches whether the server is reachable and the app is in the foreground.

import { MINUTE_MS } from '@hereabouts/shared';
import { focusManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

const HEALTH_TIMEOUT_MS = 15_000;
const ONLINE_POLL_INTERVAL_MS = MINUTE_MS;
const OFFLINE_POLL_INTERVAL_MS = 5_000;

type BooleanListener = (value: boolean) => void;

/** `timed_out`: closed because the server's heartbeat stopped arriving. */
type SocketStatus = 'connected' | 'disconnected' | 'timed_out';

export const socketStatusStore = createStore<SocketStatus>(
  () => 'disconnected'
);

async function isServerReachable(
  apiBaseUrl: string,
  signal: AbortSignal
): Promise<boolean> {
  try {
    await axios.head(`${apiBaseUrl}/health`, {
      signal,
      timeout: HEALTH_TIMEOUT_MS,
      // Other clients at the same IP address can cause a 429.
      validateStatus: status => status === 200 || status === 429,
    });
    return true;
  } catch {
    return false;
  }
}

/**
 * Requests /health once, and then at each interval that finds the socket
 * disconnected. Returns the function that stops the polling.
 */
function pollHealth(apiBaseUrl: string, listener: BooleanListener): () => void {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleCheck(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (socketStatusStore.getState() === 'connected') scheduleCheck(delayMs);
      else void checkHealth();
    }, delayMs);
  }

  async function checkHealth(): Promise<void> {
    const isOnline = await isServerReachable(apiBaseUrl, controller.signal);
    if (controller.signal.aborted) return;
    scheduleCheck(
      isOnline ? ONLINE_POLL_INTERVAL_MS : OFFLINE_POLL_INTERVAL_MS
    );
    listener(isOnline);
  }

  void checkHealth();
  // A check may have been skipped while the socket was already dead. Any other
  // disconnection waits for the timer, since a restart closes all sockets at once.
  const unsubscribe = socketStatusStore.subscribe(status => {
    if (status === 'timed_out') void checkHealth();
  });

  return () => {
    unsubscribe();
    controller.abort();
    clearTimeout(timer);
  };
}

/**
 * Reports false while `watchConnection` reports no network, and otherwise the
 * result of polling /health. Returns the unsubscribe function.
 */
export function watchReachability(
  apiBaseUrl: string,
  watchConnection: (listener: BooleanListener) => () => void,
  listener: BooleanListener
): () => void {
  let stopPolling: (() => void) | undefined;
  const unsubscribe = watchConnection(isConnected => {
    stopPolling?.();
    if (isConnected) stopPolling = pollHealth(apiBaseUrl, listener);
    else listener(false);
  });

  return () => {
    unsubscribe();
    stopPolling?.();
  };
}

export function watchAppState(): void {
  focusManager.setEventListener(setFocused => {
    // iOS reports 'inactive' under its permission prompts and the share sheet.
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state !== 'background')
    );
    return () => subscription.remove();
  });
}
