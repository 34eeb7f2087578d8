// Form hooks for the e-mail, code and handle steps of sign-in. A request error
// becomes a field error, and the input keeps its value.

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
import {
  describeError,
  describeFieldError,
} from '../../helpers/errors/describeError';
import {
  hasErrorCode,
  isConnectionError,
} from '../../helpers/errors/RequestError';
import {
  createSession,
  requestSignInCode,
  updateUser,
} from '../../services/api/auth';

// After these errors, a delayed or an earlier e-mail can contain a valid code.
const CODE_POSSIBLE_ERRORS = [
  'timeout',
  'service_unavailable',
  'rate_limited',
] as const;

export const handleFormSchema = z.object({ handle: handleSchema });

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
      setError('email', {
        type: hasErrorCode(error, ...CODE_POSSIBLE_ERRORS)
          ? 'code_possible'
          : 'server',
        message: describeFieldError(error, 'email'),
      });
    }
  });

  return {
    control,
    mayHaveCode: formState.errors.email?.type === 'code_possible',
    skipRequest: () => void handleSubmit(({ email }) => onCodeSent(email))(),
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
      setError('handle', { message: describeFieldError(error, 'handle') });
    }
  });

  return {
    control,
    isSubmitting: formState.isSubmitting,
    submitForm: () => void submitForm(),
  };
}
