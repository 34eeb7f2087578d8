// Applies a suspension, ban or reinstatement to the session as it happens, and
// refetches a moderator's queue when reports hide content.

import { useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import { useSocketEvent } from '../useLiveUpdates';

export function useModerationEvents(): void {
  const queryClient = useQueryClient();
  const { setUser } = useSession();
  const { showToast, showWarning } = useFeedback();

  useSocketEvent('user:updated', user => {
    setUser(user);
    if (user.is_banned || user.suspended_until)
      showWarning(
        `A moderator ${user.is_banned ? 'banned' : 'suspended'} your account.`,
        'Your profile says how to reach us.'
      );
    else showToast('A moderator reinstated your account.');
  });

  useSocketEvent('notification:created', ({ kind }) => {
    if (kind === 'content_hidden')
      void queryClient.invalidateQueries({ queryKey: [QUERY_KEYS.moderation] });
  });
}
