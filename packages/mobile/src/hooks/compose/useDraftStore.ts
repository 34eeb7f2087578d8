// The open draft, saved on each change.

import { useRef, useState } from 'react';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import type { PostDraft } from '../../helpers/compose/postDraft';
import {
  deleteStoredDraft,
  getStoredDraft,
} from '../../services/storage/postDraft';
import { useIsMounted } from '../useIsMounted';
import type { RestoredDraft } from './useRestoredDraft';

type SaveStatus = 'empty' | 'saved' | 'failed';

export interface DraftStore {
  draft: PostDraft;
  saveStatus: SaveStatus;
  /** The latest draft, for code that runs after an `await`. */
  getDraft: () => PostDraft;
  saveDraft: (changes: Partial<PostDraft>) => Promise<void>;
  /** Saves a change by the user, which no earlier request has carried. */
  editDraft: (changes: Partial<PostDraft>) => void;
  deleteDraft: () => Promise<void>;
}

export function useDraftStore(restored: RestoredDraft): DraftStore {
  const { photos } = useDeviceServices();
  const isMounted = useIsMounted();
  const storedDraft = getStoredDraft(restored.ownerId);
  const [draft, setDraft] = useState(restored.draft);
  const [saveStatus, setSaveStatus] = useState<SaveStatus>(
    restored.isStored ? 'saved' : 'empty'
  );
  const draftRef = useRef(draft);
  const isDeletedRef = useRef(false);

  async function saveDraft(changes: Partial<PostDraft>) {
    // A closing keyboard can still commit an autocorrection.
    if (isDeletedRef.current) return;
    draftRef.current = { ...draftRef.current, ...changes };
    setDraft(draftRef.current);
    try {
      await storedDraft.save(draftRef.current);
      setSaveStatus('saved');
    } catch {
      setSaveStatus('failed');
    }
  }

  async function deleteDraft() {
    isDeletedRef.current = true;
    // A slow response can arrive after Compose was closed, reopened and edited.
    const hasNewerDraft =
      !isMounted() &&
      JSON.stringify(await storedDraft.load()) !==
        JSON.stringify(draftRef.current);
    if (!hasNewerDraft) await deleteStoredDraft(photos, restored.ownerId);
  }

  return {
    draft,
    saveStatus,
    getDraft: () => draftRef.current,
    saveDraft,
    editDraft(changes) {
      const status =
        draftRef.current.status === 'unsent' ? 'unsent' : 'edited_after_send';
      void saveDraft({ ...changes, status });
    },
    deleteDraft,
  };
}
