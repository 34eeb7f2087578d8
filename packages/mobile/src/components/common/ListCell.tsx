// A FlashList cell that passes layout events only to its current onLayout.
// FlashList's handler captures the row index, and throws "index out of bounds,
// not enough layouts" if the list has shrunk:
// https://github.com/Shopify/flash-list/issues/2291

import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

export function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />
  );
}
