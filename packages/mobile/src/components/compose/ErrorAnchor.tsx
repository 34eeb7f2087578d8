// Marks an error message as a scroll target of the enclosing PostFormLayout.

import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { createRequiredContext } from '../../context/createRequiredContext';

const [ErrorAnchorsContext, useErrorAnchors] = createRequiredContext<Set<View>>(
  'ErrorAnchorsContext'
);
export { ErrorAnchorsContext };

export function ErrorAnchor({ children }: { children: ReactNode }) {
  const anchors = useErrorAnchors();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!view) return undefined;
    anchors.add(view);
    return () => void anchors.delete(view);
  }, [anchors]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
