// Connects the Compose screen to the draft store and to publishDraft.

import {
  MAX_POSITION_AGE_MS,
  type Position,
  type Post,
} from '@hereabouts/shared';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useStore } from 'zustand';
import { useFeedback } from '../../context/FeedbackContext';
import { useLocation, useRequestLocation } from '../../context/LocationContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import {
  hasDraftContent,
  resetExpiredFields,
  type PostDraft,
} from '../../helpers/compose/postDraft';
import { setDraftValues } from '../../services/drafts/draftPhotos';
import {
  deleteDraft,
  draftStore,
  getDraft,
  updateDraft,
} from '../../services/drafts/draftStore';
import {
  publishDraft,
  publishDraftAsEdit,
  publishDraftAsNew,
  type PublishResult,
} from '../../services/drafts/publishDraft';
import { useVote } from '../post/useVote';
import { useLeaveScreen } from '../useLeaveScreen';
import { useComposeNavigation } from './useDraft';
import { usePostForm } from './usePostForm';

/** Sets `pinPosition` once, on the draft's first change. It does not follow the device. */
function usePinPosition() {
  const { fix } = useLocation();
  const { center } = useSearchArea();
  const requestLocation = useRequestLocation();
  const { draft, saveStatus } = useStore(draftStore);
  const defaultPosition = fix?.position ?? center;
  const isPinMissing = saveStatus !== 'empty' && !draft.pinPosition;

  /** Renews a stale fix, which can date from before the app was suspended. */
  async function readDefaultPosition(): Promise<Position | null> {
    if (!fix || Date.now() - fix.timestampMs <= MAX_POSITION_AGE_MS)
      return defaultPosition;
    return (await requestLocation()).fix?.position ?? null;
  }

  async function initializePin() {
    if (getDraft().pinPosition) return;
    const position = await readDefaultPosition();
    const { postId, pinPosition } = getDraft();
    if (position && !pinPosition && postId === draft.postId)
      await updateDraft({ pinPosition: position });
  }

  const handlePinMissing = useEffectEvent(initializePin);
  useEffect(() => {
    if (isPinMissing && defaultPosition) void handlePinMissing();
  }, [isPinMissing, defaultPosition]);

  return { position: draft.pinPosition ?? defaultPosition, initializePin };
}

export function useCompose() {
  const leaveScreen = useLeaveScreen();
  const { askConfirmation, showToast, showWarning } = useFeedback();
  const { replaceCompose, showPublishedPost } = useComposeNavigation();
  const { draft, saveStatus } = useStore(draftStore);
  const { position, initializePin } = usePinPosition();
  const form = usePostForm(draft.values, setDraftValues);
  const [publishResult, setPublishResult] = useState<PublishResult | null>(
    null
  );
  const controllerRef = useRef<AbortController>(null);

  useLayoutEffect(() => {
    if (draftStore.getState().saveStatus !== 'empty')
      void updateDraft(resetExpiredFields(getDraft(), new Date()));

    const controller = new AbortController();
    controllerRef.current = controller;
    return () => controller.abort();
  }, []);

  function submitDraft(publish: typeof publishDraft) {
    setPublishResult(null);
    form.submitForm(async () => {
      await initializePin();
      const signal = controllerRef.current?.signal;
      // A sign-in to another account resumes this after unmounting the form.
      if (!signal || signal.aborted) return;
      if (!getDraft().pinPosition) {
        showWarning('We couldn’t find your position. Check the place below.');
        return;
      }

      const result = await publish(getDraft(), signal);
      setPublishResult(result);
      if (result.outcome === 'published')
        showPublishedPost(result.post, 'Posted.');
      if (result.outcome === 'photo_not_passed')
        showWarning('Not posted yet, because a photo didn’t go through.');
    });
  }

  const castVote = useVote(post => {
    if (hasDraftContent(getDraft()))
      showToast('Confirmed. Your draft is still saved.');
    else void deleteDraft();
    replaceCompose(post);
  });

  async function discardDraft() {
    const isConfirmed = await askConfirmation({
      title: 'Discard this draft?',
      message:
        draft.status === 'unsent'
          ? 'What you wrote and added here will be lost.'
          : 'If your earlier try went through, that post stays. You can delete it from your profile.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    leaveScreen();
    await deleteDraft();
  }

  return {
    draft,
    saveStatus,
    form,
    position,
    publishResult,
    clearPublishResult: () => setPublishResult(null),
    changeDraft: (changes: Partial<PostDraft>) => void updateDraft(changes),
    submitPost: () => submitDraft(publishDraft),
    submitAsNew: () => submitDraft(publishDraftAsNew),
    submitAsEdit: () => submitDraft(publishDraftAsEdit),
    confirmSimilarPost: (post: Post) => castVote(post, 'confirm'),
    discardDraft: () => void discardDraft(),
  };
}
