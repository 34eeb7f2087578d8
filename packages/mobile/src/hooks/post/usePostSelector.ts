// Connects a component to the post store and the shared clock.

import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';
import { getNow, subscribeToClock } from '../../services/stores/clock';
import {
  postStore,
  type PostStoreState,
} from '../../services/stores/postStore';

const TICK_INTERVAL_MS = 5_000;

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

/** Re-renders the component only when the result of `select` changes. */
export function usePostSelector<Value>(
  select: (state: PostStoreState, now: Date) => Value,
  isEqual: (first: Value, second: Value) => boolean = isDeepEqual
): Value {
  const selectionRef = useRef<{ value: Value }>(null);

  return useSyncExternalStore(subscribeToPosts, () => {
    const value = select(postStore.getState(), getNow());
    if (!selectionRef.current || !isEqual(selectionRef.current.value, value))
      selectionRef.current = { value };
    return selectionRef.current.value;
  });
}
