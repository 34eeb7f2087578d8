// Returns a view's height and the onLayout handler that measures it.

import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export function useMeasuredHeight(estimatedHeight: number) {
  const [height, setHeight] = useState(estimatedHeight);

  function measureHeight({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A view in a hidden tab can report a height of 0.
    if (layout.height > 0) setHeight(Math.ceil(layout.height));
  }

  return [height, measureHeight] as const;
}
