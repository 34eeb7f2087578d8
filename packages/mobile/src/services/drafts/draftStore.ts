// The store of the signed-in account's post draft. It is the only copy of the
// Compose form's values, and every change is written to storage.

import { createStore } from 'zustand/vanilla';
import { createDraft, type PostDraft } from '../../helpers/compose/postDraft';
import type { PhotoService } from '../deviceServices';
import { readDraft, writeDraft } from '../storage/postDraft';

interface DraftState {
  /** Null until loadDraft has finished. A 401 does not clear it. */
  ownerId: string | null;
  draft: PostDraft;
  /** `empty` until the draft's first change. */
  saveStatus: 'empty' | 'saved' | 'failed';
  isImportingPhotos: boolean;
}

function createState(
  ownerId: string | null,
  storedDraft: PostDraft | null = null
): DraftState {
  return {
    ownerId,
    draft: storedDraft ?? createDraft(),
    saveStatus: storedDraft ? 'saved' : 'empty',
    isImportingPhotos: false,
  };
}

export const draftStore = createStore(() => createState(null));

/** Imports and deletes the drafts' photo files. Set by initializeDraftStore. */
export let photoService: PhotoService;

export function initializeDraftStore(devicePhotoService: PhotoService): void {
  photoService = devicePhotoService;
  draftStore.setState(createState(null));
}

export function getDraft(): PostDraft {
  return draftStore.getState().draft;
}

export async function loadDraft(ownerId: string): Promise<void> {
  // A read error yields an empty draft, so that Compose still opens.
  const storedDraft = await readDraft(ownerId).catch(() => null);
  if (draftStore.getState().ownerId !== ownerId)
    draftStore.setState(createState(ownerId, storedDraft));
}

/** Updates the store synchronously, and resolves when the storage write settles. */
export async function updateDraft(changes: Partial<PostDraft>): Promise<void> {
  const { ownerId, draft } = draftStore.getState();
  if (!ownerId) return;
  draftStore.setState({ draft: { ...draft, ...changes }, saveStatus: 'saved' });
  await writeDraft(ownerId, getDraft()).catch(() =>
    draftStore.setState({ saveStatus: 'failed' })
  );
}

async function deleteStoredDraft(
  ownerId: string,
  draft: PostDraft
): Promise<void> {
  await Promise.allSettled([
    writeDraft(ownerId, null),
    ...draft.photos.map(photo => photoService.deletePhoto(photo.uri)),
  ]);
}

/** Deletes the draft with its photo files, and starts an empty one. */
export async function deleteDraft(): Promise<void> {
  const { ownerId, draft } = draftStore.getState();
  if (!ownerId) return;
  draftStore.setState(createState(ownerId));
  await deleteStoredDraft(ownerId, draft);
}

/** Deletes the draft of `userId`. A draft of another account stays in the store. */
export async function deleteAccountDraft(userId: string): Promise<void> {
  if (draftStore.getState().ownerId === userId) {
    await deleteDraft();
    draftStore.setState(createState(null));
    return;
  }
  const draft = await readDraft(userId).catch(() => null);
  if (draft) await deleteStoredDraft(userId, draft);
}
