// A FlashList row that passes a layout event only to its current handler. FlashList's
// handler holds the row's index, and throws "index out of bounds, not enough layouts"
// if the list has shrunk since: https://github.com/Shopify/flash-list/issues/2291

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
