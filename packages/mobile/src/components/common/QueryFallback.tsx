// Renders the skeleton, offline or error state of a query without data.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { describeError } from '../../helpers/errors/describeError';
import { useIsOnline } from '../../context/useAppStatus';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
  skeleton: ReactNode;
}

export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const isOnline = useIsOnline();

  if (!isOnline)
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title="You’re offline"
        message="Hereabouts can’t be reached. This will load as soon as the connection is back."
      />
    );
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="disputed"
      title="Couldn’t load this"
      message={describeError(query.error)}
    >
      <Button label="Retry" size="small" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
