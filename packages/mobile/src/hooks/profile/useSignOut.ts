// Signs out on this phone or on all. Both ask first, because they remove the drafts.

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { deleteAllSessions } from '../../services/api/auth';

const CONFIRMATION = {
  message:
    'Drafts on this phone are removed. Your posts and follows stay in your account.',
  confirmLabel: 'Sign out',
  isDestructive: true,
};

export function useSignOut() {
  const navigation = useNavigation();
  const { askConfirmation, showError, showToast } = useFeedback();
  const { signOut } = useSession();

  async function leaveAndSignOut(): Promise<void> {
    navigation.navigate('Tabs', undefined, { pop: true });
    await signOut();
  }

  const allSessionsMutation = useMutation({
    async mutationFn() {
      await deleteAllSessions();
      await leaveAndSignOut();
      showToast('You’re signed out on every phone.');
    },
    onError: showError,
  });

  return {
    isSigningOutEverywhere: allSessionsMutation.isPending,
    signOutLocally: async () => {
      if (await askConfirmation({ ...CONFIRMATION, title: 'Sign out?' }))
        await leaveAndSignOut();
    },
    signOutEverywhere: async () => {
      if (
        await askConfirmation({
          ...CONFIRMATION,
          title: 'Sign out on every phone?',
        })
      )
        allSessionsMutation.mutate();
    },
  };
}
