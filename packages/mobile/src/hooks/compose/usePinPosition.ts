// The draft's pin. It is set once, when the author starts writing, and only the
// author moves it afterwards.

import { MAX_POSITION_AGE_MS, type Position } from '@hereabouts/shared';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useLocation, useRequestLocation } from '../../context/LocationContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import {
  draftStore,
  getDraft,
  updateDraft,
} from '../../services/drafts/draftStore';

export function usePinPosition() {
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
