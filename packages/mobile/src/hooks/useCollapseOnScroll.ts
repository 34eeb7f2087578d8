// Collapses a header as its list scrolls down, and expands it as the list scrolls up.

import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

// Exceeds the header's height: at the end of a list, collapsing lowers the offset
// by that height, which must not count as scrolling up.
const MIN_SCROLL_DISTANCE = 120;

/** A new `listId` expands the header, because a new list starts at offset 0. */
export function useCollapseOnScroll(listId: string) {
  const [isCollapsed, setIsCollapsed] = useState(false);
  // The highest offset since collapsing, or the lowest since expanding.
  const extremeOffsetRef = useRef(0);

  useEffect(
    () => () => {
      extremeOffsetRef.current = 0;
      setIsCollapsed(false);
    },
    [listId]
  );

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = event.nativeEvent;
    // iOS reports offsets beyond both ends during overscroll.
    const maxOffset = contentSize.height - layoutMeasurement.height;
    const offset = Math.max(0, Math.min(contentOffset.y, maxOffset));
    const reverseDistance =
      (offset - extremeOffsetRef.current) * (isCollapsed ? -1 : 1);
    const shouldToggle =
      reverseDistance >= MIN_SCROLL_DISTANCE || (isCollapsed && offset === 0);

    if (shouldToggle || reverseDistance < 0) extremeOffsetRef.current = offset;
    if (shouldToggle) setIsCollapsed(!isCollapsed);
  }

  return { isCollapsed, handleScroll };
}
