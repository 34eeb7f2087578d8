// Connects the draft store to the session, and resolves an unconfirmed draft
// whether or not Compose is open.

import type { Post } from '@hereabouts/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useFeedback } from '../../context/FeedbackContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useSession } from '../../context/SessionContext';
import { isPublishedDraft } from '../../helpers/compose/postDraft';
import { findPost } from '../../services/api/posts';
import {
  deleteDraft,
  draftStore,
  getDraft,
  loadDraft,
} from '../../services/drafts/draftStore';
import { storePost } from '../../services/stores/postStore';
import { useUnconfirmedWrite } from '../useUnconfirmedWrite';

/** Stays true after a 401, until another account signs in. */
export function useIsDraftLoaded(): boolean {
  const { user } = useSession();
  const ownerId = useStore(draftStore, state => state.ownerId);
  return user ? user.id === ownerId : ownerId !== null;
}

/** Returns the post that the server stored under an unconfirmed draft's `postId`. */
export function useEarlierPost(onFound?: (post: Post) => void): Post | null {
  const userId = useSession().user?.id;
  const postId = useStore(draftStore, ({ draft, ownerId }) =>
    draft.status === 'unconfirmed' && ownerId === userId ? draft.postId : null
  );
  return useUnconfirmedWrite(postId, findPost, onFound) ?? null;
}

/** `replaceCompose` does nothing unless Compose is the top screen. */
export function useComposeNavigation() {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { updateCenter } = useSearchArea();

  function replaceCompose(post: Post) {
    if (navigation.getState()?.routes.at(-1)?.name === 'Compose')
      navigation.dispatch({
        ...StackActions.replace('PostDetail', { postId: post.id }),
        source: undefined,
      });
  }

  function showPublishedPost(post: Post, toastText: string) {
    storePost(post);
    updateCenter();
    showToast(toastText);
    // After a slow response, Compose may be open with a newer draft.
    if (draftStore.getState().saveStatus === 'empty') replaceCompose(post);
  }

  return { replaceCompose, showPublishedPost };
}

/** Loads each account's draft, and deletes it if a failed request did publish it. */
export function useDraftRecovery(): void {
  const userId = useSession().user?.id;
  const { showPublishedPost } = useComposeNavigation();

  useEffect(() => {
    if (userId) void loadDraft(userId);
  }, [userId]);

  useEarlierPost(post => {
    if (!isPublishedDraft(post, getDraft())) return;
    void deleteDraft();
    showPublishedPost(post, `“${post.title}” was posted after all.`);
  });
}
