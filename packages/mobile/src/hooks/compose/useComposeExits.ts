// The ways in which a draft ends: posted, discarded, or replaced by a vote.

import type { Post } from '@hereabouts/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { hasDraftContent } from '../../helpers/compose/postDraft';
import {
  invalidatePostLists,
  storePost,
} from '../../services/stores/postCache';
import { useVote } from '../post/useVote';
import { useIsMounted } from '../useIsMounted';
import type { DraftStore } from './useDraftStore';

export function useComposeExits({ getDraft, deleteDraft }: DraftStore) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { askConfirmation, showToast } = useFeedback();
  const { updateCenter } = useSearchArea();
  const isMounted = useIsMounted();

  function replaceWithDetail(post: Post) {
    if (isMounted())
      navigation.dispatch(
        StackActions.replace('PostDetail', { postId: post.id })
      );
  }

  function openPublishedPost(post: Post) {
    void deleteDraft();
    storePost(queryClient, post);
    updateCenter();
    invalidatePostLists(queryClient);
    showToast('Posted.');
    replaceWithDetail(post);
  }

  const castVote = useVote(post => {
    if (hasDraftContent(getDraft()))
      showToast('Confirmed. Your draft is still saved.');
    else void deleteDraft();
    replaceWithDetail(post);
  });

  async function discardDraft() {
    const isConfirmed = await askConfirmation({
      title: 'Discard this draft?',
      message:
        getDraft().status === 'unsent'
          ? 'What you wrote and added here will be lost.'
          : 'If your earlier try went through, that post stays. You can delete it from your profile.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDraft();
    navigation.goBack();
  }

  return {
    openPublishedPost,
    confirmSimilarPost: (post: Post) => castVote(post, 'confirm'),
    discardDraft: () => void discardDraft(),
  };
}
