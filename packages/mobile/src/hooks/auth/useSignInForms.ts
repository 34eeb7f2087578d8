// The forms of sign-in: e-mail address, code and handle. A refusal appears
// beside the field, and the typed value stays.

import {
  codeRequestSchema,
  handleSchema,
  sessionRequestSchema,
} from '@hereabouts/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { describeError } from '../../helpers/errors/describeError';
import { isConnectionError } from '../../helpers/errors/RequestError';
import {
  createSession,
  requestSignInCode,
  updateUser,
} from '../../services/api/auth';

const handleFormSchema = z.object({ handle: handleSchema });

export function useEmailForm(
  initialEmail: string,
  onCodeSent: (email: string) => void
) {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });

  const submitForm = handleSubmit(async request => {
    try {
      await requestSignInCode(request);
      onCodeSent(request.email);
    } catch (error) {
      setError('email', { message: describeError(error) });
    }
  });

  return {
    control,
    isSubmitting: formState.isSubmitting,
    submitForm: () => void submitForm(),
  };
}

export function useCodeForm(email: string) {
  const { signIn } = useSession();
  const { showError, showToast } = useFeedback();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(sessionRequestSchema),
    defaultValues: { email, code: '' },
  });

  const submitForm = handleSubmit(async request => {
    try {
      await signIn(await createSession(request));
    } catch (error) {
      // Without a response, the code may have been used up.
      setError('code', {
        message: isConnectionError(error)
          ? 'That didn’t go through. Try again, or send a new code.'
          : describeError(error),
      });
    }
  });

  const resend = useMutation({
    mutationFn: () => requestSignInCode({ email }),
    onSuccess() {
      reset();
      showToast('A new code is on its way.');
    },
    onError: showError,
  });

  return {
    control,
    isSubmitting: formState.isSubmitting,
    submitForm: () => void submitForm(),
    isResending: resend.isPending,
    resendCode: () => resend.mutate(),
  };
}

export function useHandleForm(onSaved?: () => void) {
  const { user, setUser } = useSession();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(handleFormSchema),
    defaultValues: { handle: user?.handle ?? '' },
  });

  const submitForm = handleSubmit(async changes => {
    try {
      setUser(await updateUser(changes));
      onSaved?.();
    } catch (error) {
      setError('handle', { message: describeError(error) });
    }
  });

  return {
    control,
    isSubmitting: formState.isSubmitting,
    submitForm: () => void submitForm(),
  };
}
