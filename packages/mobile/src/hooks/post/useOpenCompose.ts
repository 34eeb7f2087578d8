// Hooks that open Compose with the saved draft or with a copy of a post.

import type { Post } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useMemberAction } from '../../context/MemberActionContext';
import {
  createDraftFromPost,
  hasDraftContent,
} from '../../helpers/compose/postDraft';
import { addPhotos } from '../../services/drafts/draftPhotos';
import {
  deleteDraft,
  getDraft,
  updateDraft,
} from '../../services/drafts/draftStore';
import { useRestriction } from '../moderation/useRestriction';

export function useOpenCompose(): () => void {
  const navigation = useNavigation();
  const { runAsMember } = useMemberAction();

  return () => runAsMember(() => navigation.navigate('Compose'));
}

export function usePostAgain(post: Post): () => void {
  const navigation = useNavigation();
  const { apiBaseUrl } = useDeviceServices();
  const { askConfirmation, showWarning } = useFeedback();
  const restriction = useRestriction();

  async function postAgain() {
    // Compose shows the restriction, and the saved draft stays unchanged.
    if (restriction) {
      navigation.navigate('Compose');
      return;
    }

    const canReplaceDraft =
      !hasDraftContent(getDraft()) ||
      (await askConfirmation({
        title: 'Replace your draft?',
        message:
          'You have a post that isn’t sent yet. What you wrote and added there will be lost.',
        confirmLabel: 'Replace draft',
        cancelLabel: 'Keep draft',
        isDestructive: true,
      }));
    if (!canReplaceDraft) return;

    await deleteDraft();
    await updateDraft(createDraftFromPost(post));
    navigation.navigate('Compose');

    // Copies the photo files, so that deleting `post` does not affect the draft.
    const hasAddedAll = await addPhotos(
      post.photos.map(photo => apiBaseUrl + photo.url)
    );
    if (!hasAddedAll) showWarning('A photo couldn’t be copied. Add it again.');
  }

  return () => void postAgain();
}
