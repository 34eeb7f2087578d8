// Loads the draft with which Compose opens.

import { useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import {
  createDraft,
  resetExpiredTimes,
  type PostDraft,
} from '../../helpers/compose/postDraft';
import { getStoredDraft } from '../../services/storage/postDraft';

export interface RestoredDraft {
  ownerId: string;
  draft: PostDraft;
  isStored: boolean;
  hasResetTimes: boolean;
}

async function restoreDraft(ownerId: string): Promise<RestoredDraft> {
  // An unreadable draft must not block every later post.
  const storedDraft = await getStoredDraft(ownerId)
    .load()
    .catch(() => null);
  const initialDraft = storedDraft ?? createDraft();
  const draft = resetExpiredTimes(initialDraft, new Date());
  return {
    ownerId,
    draft,
    isStored: storedDraft !== null,
    hasResetTimes: draft !== initialDraft,
  };
}

/** Null while loading. The draft stays after a 401, until another user signs in. */
export function useRestoredDraft(): RestoredDraft | null {
  const { user } = useSession();
  const [restored, setRestored] = useState<RestoredDraft | null>(null);
  const ownerId = user?.id ?? restored?.ownerId;

  useEffect(() => {
    if (ownerId) void restoreDraft(ownerId).then(setRestored);
  }, [ownerId]);

  return restored?.ownerId === ownerId ? restored : null;
}
