// Account deletion: the form, and the clean-up when no response arrives.

import { deletionRequestSchema } from '@hereabouts/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import {
  requestDeletion,
  storedDeletingUserId,
} from '../../services/api/accountDeletion';
import { clearAccountData } from '../../services/storage/clearAccountData';

const DELETION_MESSAGE = 'You’re signed out, and your data is being deleted.';

export function useDeletionForm(userId: string) {
  const { tokenStorage } = useDeviceServices();
  const { signOut } = useSession();
  const { showError, showToast } = useFeedback();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(deletionRequestSchema),
    defaultValues: { confirmation: '' },
  });

  const submitForm = handleSubmit(async request => {
    try {
      await requestDeletion(userId, request);
    } catch (error) {
      // Without a token, useDeletionCleanup has already reported the deletion.
      if (await tokenStorage.loadToken()) showError(error);
      return;
    }
    await storedDeletingUserId.save(null);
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
 * Finishes a deletion whose session expired before, or without, the response.
 * Mounted once, for all screens.
 */
export function useDeletionCleanup(): void {
  const deviceServices = useDeviceServices();
  const { showToast } = useFeedback();
  const isSignedIn = useSession().user !== null;

  const finishDeletion = useEffectEvent(async () => {
    const userId = await storedDeletingUserId.load();
    if (!userId) return;
    // Replaces the toast that asks to sign in again.
    showToast(DELETION_MESSAGE);
    await clearAccountData(userId);
    await deviceServices.notifications.clearNotifications();
    await storedDeletingUserId.save(null);
  });

  useEffect(() => {
    if (!isSignedIn) void finishDeletion();
  }, [isSignedIn]);
}
