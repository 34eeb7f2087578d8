// The users whom the signed-in user has blocked.

import type { Author } from '@hereabouts/shared';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { fetchBlockedUsers, unblockUser } from '../../services/api/blocks';
import { QUERY_KEYS } from '../../services/api/queryKeys';

export function useBlockedUsers() {
  return useQuery({
    queryKey: [QUERY_KEYS.blocks],
    queryFn: fetchBlockedUsers,
  });
}

export function useUnblock() {
  const queryClient = useQueryClient();
  const { showError, showToast } = useFeedback();

  return useMutation({
    mutationFn: (author: Author) => unblockUser(author.id),
    onSuccess(_result, author) {
      showToast(`Unblocked @${author.handle}.`);
      queryClient.setQueryData<Author[]>([QUERY_KEYS.blocks], users =>
        users?.filter(({ id }) => id !== author.id)
      );
      void queryClient.invalidateQueries();
    },
    onError: showError,
  });
}
