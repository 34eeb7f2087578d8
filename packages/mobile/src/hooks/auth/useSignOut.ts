// Hooks that end a session: sign-out, account deletion and the cleanup after both.

import { deletionRequestSchema } from '@hereabouts/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { useIsForeground, useIsOnline } from '../../context/useAppStatus';
import { deleteAllSessions, requestDeletion } from '../../services/api/auth';
import {
  clearDeletedAccounts,
  sendQueuedSignOuts,
} from '../../services/endedSessions';

const SIGN_OUT_CONFIRMATION = {
  message:
    'Drafts on this phone are removed. Your posts and follows stay in your account.',
  confirmLabel: 'Sign out',
  isDestructive: true,
};
const DELETION_MESSAGE = 'You’re signed out, and your data is being deleted.';

/** Both actions require a confirmation, because they delete the drafts. */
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
      if (
        await askConfirmation({ ...SIGN_OUT_CONFIRMATION, title: 'Sign out?' })
      )
        await leaveAndSignOut();
    },
    signOutEverywhere: async () => {
      if (
        await askConfirmation({
          ...SIGN_OUT_CONFIRMATION,
          title: 'Sign out on every phone?',
        })
      )
        allSessionsMutation.mutate();
    },
  };
}

export function useDeletionForm() {
  const { tokenStorage } = useDeviceServices();
  const { signOut } = useSession();
  const { showError, showToast } = useFeedback();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(deletionRequestSchema),
    defaultValues: { confirmation: '' },
  });

  const submitForm = handleSubmit(async request => {
    try {
      await requestDeletion(request);
    } catch (error) {
      // A missing token means a 401, after which useSessionCleanup reports the
      // deletion.
      if (await tokenStorage.loadToken()) showError(error);
      return;
    }
    showToast(DELETION_MESSAGE);
    await signOut();
  });

  return {
    control,
    isConfirmed: formState.isValid,
    isSubmitting: formState.isSubmitting,
    submitForm: () => void submitForm(),
  };
}

/**
 * Runs services/endedSessions after a session change, a reconnection and a return
 * to the foreground. Mount it once.
 */
export function useSessionCleanup(): void {
  const { notifications, signOutQueueStorage } = useDeviceServices();
  const { showToast } = useFeedback();
  const userId = useSession().user?.id;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  const finishDeletions = useEffectEvent(async () => {
    if (!(await clearDeletedAccounts(userId)) || userId) return;
    // Replaces the `unauthenticated` error toast.
    showToast(DELETION_MESSAGE);
    await notifications.clearNotifications();
  });

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    // A rejected step repeats the next time this effect runs.
    void Promise.allSettled([
      sendQueuedSignOuts(signOutQueueStorage),
      finishDeletions(),
    ]);
  }, [isForeground, isOnline, signOutQueueStorage, userId]);
}
