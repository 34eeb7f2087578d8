// The form that requests the deletion of the account.

import { deletionRequestSchema } from '@hereabouts/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { requestDeletion } from '../../services/api/auth';

export const DELETION_MESSAGE =
  'You’re signed out, and your data is being deleted.';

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

export { useSessionCleanup as useDeletionCleanup } from './useSessionCleanup';
