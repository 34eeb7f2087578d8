// One of the account's notification switches. A pending value is shown in place
// of the stored one, so a refusal needs no rollback.

import type { User } from '@hereabouts/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { updateUser } from '../../services/api/auth';
import { QUERY_KEYS } from '../../services/api/queryKeys';

export type NotificationSwitchName = Extract<keyof User, `notify_${string}`>;

export function useNotificationSwitch(name: NotificationSwitchName) {
  const queryClient = useQueryClient();
  const { showError } = useFeedback();
  const { user, setUser } = useSession();

  const mutation = useMutation({
    // Serializes the mutations, because each response contains every `notify_*` field.
    scope: { id: 'notification-switch' },
    mutationFn: (isOn: boolean) => updateUser({ [name]: isOn }),
    async onSuccess(changedUser) {
      // A GET /me in flight may return the previous value.
      await queryClient.cancelQueries({ queryKey: [QUERY_KEYS.user] });
      setUser(changedUser);
    },
    onError: showError,
  });

  return {
    isOn: mutation.isPending ? mutation.variables : Boolean(user?.[name]),
    setIsOn: mutation.mutate,
  };
}
