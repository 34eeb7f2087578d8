// The modal that reports a sighting of a lost pet, or claims a found one.

import { getPrivateUpdateType } from '@hereabouts/shared';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ClaimForm } from '../../components/updates/ClaimForm';
import { SightingForm } from '../../components/updates/SightingForm';
import { useFeedback } from '../../context/FeedbackContext';
import { useRefetchUpdates } from '../../hooks/updates/useUpdates';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import type { StackScreenProps } from '../../navigation/types';

export function PrivateUpdateScreen({
  route,
}: StackScreenProps<'PrivateUpdate'>) {
  const { post } = route.params;
  const isClaim = getPrivateUpdateType(post) === 'claim';
  const Form = isClaim ? ClaimForm : SightingForm;
  const { showToast } = useFeedback();
  const leaveScreen = useLeaveScreen();
  const refetchUpdates = useRefetchUpdates();

  function handleSent() {
    void refetchUpdates(post.id);
    showToast(`Sent to @${post.author.handle}.`);
    leaveScreen();
  }

  return (
    <Screen>
      <ScreenHeader
        title={isClaim ? 'This is my pet' : 'I saw this pet'}
        isModal
      />
      <Form post={post} onSent={handleSent} />
    </Screen>
  );
}
