// Connects a component to the post store and the shared clock.

import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';
import { getNow, subscribeToClock } from '../../services/stores/clock';
import {
  postStore,
  type PostStoreState,
} from '../../services/stores/postStore';

const TICK_INTERVAL_MS = 5_000;

interface SelectorOptions<Value> {
  isEqual?: (first: Value, second: Value) => boolean;
  /** While false, `select` does not run again and its last result is returned. */
  isEnabled?: boolean;
}

function subscribeToPosts(listener: () => void): () => void {
  const unsubscribeFromStore = postStore.subscribe(listener);
  const unsubscribeFromClock = subscribeToClock(TICK_INTERVAL_MS, listener);
  return () => {
    unsubscribeFromStore();
    unsubscribeFromClock();
  };
}

function isDeepEqual<Value>(first: Value, second: Value): boolean {
  return replaceEqualDeep(first, second) === first;
}

/**
 * Runs `select` once per store change and clock tick, and re-renders the component
 * only when the result changes. Memoize a costly `select`, or each render runs it too.
 */
export function usePostSelector<Value>(
  select: (state: PostStoreState, now: Date) => Value,
  { isEqual = isDeepEqual, isEnabled = true }: SelectorOptions<Value> = {}
): Value {
  const selectionRef = useRef<{ inputs: unknown[]; value: Value }>(null);

  return useSyncExternalStore(subscribeToPosts, () => {
    const state = postStore.getState();
    const inputs = [select, state, Math.floor(Date.now() / TICK_INTERVAL_MS)];
    const previous = selectionRef.current;
    if (previous && (!isEnabled || shallow(previous.inputs, inputs)))
      return previous.value;

    const value = select(state, getNow());
    selectionRef.current = {
      inputs,
      value:
        previous && isEqual(previous.value, value) ? previous.value : value,
    };
    return selectionRef.current.value;
  });
}
