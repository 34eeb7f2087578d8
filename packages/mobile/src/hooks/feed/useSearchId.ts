// Identifies a search as the user sees it. A centre that follows the walking user
// does not make a new one, so its results can stay on screen while others load.

import type { MapQuery } from '@hereabouts/shared';
import { hashKey } from '@tanstack/react-query';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useSession } from '../../context/SessionContext';

export function useSearchId(query: MapQuery | null): string {
  const userId = useSession().user?.id;
  const { isManual } = useSearchArea();

  return hashKey([
    userId,
    isManual ? query : { ...query, lat: null, lng: null },
  ]);
}
