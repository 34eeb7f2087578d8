// Signs out after a confirmation, because signing out removes the drafts.

import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { storedDeletingUserId } from '../../services/api/accountDeletion';

export function useSignOut(): () => Promise<void> {
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();
  const { signOut } = useSession();

  return async () => {
    const isConfirmed = await askConfirmation({
      title: 'Sign out?',
      message:
        'Drafts on this phone are removed. Your posts and follows stay in your account.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    navigation.navigate('Tabs', undefined, { pop: true });
    // Otherwise a failed deletion request would be reported as successful.
    await storedDeletingUserId.save(null);
    await signOut();
  };
}
