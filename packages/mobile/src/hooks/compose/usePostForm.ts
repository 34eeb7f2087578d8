// Validation and submit state for PostFormValues that the caller stores.

import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useMemberAction } from '../../context/MemberActionContext';
import {
  findFormErrors,
  type FieldErrors,
  type PostFormValues,
} from '../../helpers/compose/postForm';
import { RequestError } from '../../helpers/errors/RequestError';

export interface PostForm {
  values: PostFormValues;
  isSubmitting: boolean;
  /** The number of completed submits, valid or not. */
  submitCount: number;
  setValues: (values: PostFormValues) => void;
  /** Shows the errors of `paths` before the first submit. */
  touchFields: (...paths: string[]) => void;
  getError: (path: string) => string | undefined;
  /** Calls `send` through runAsMember if `values` are valid, and shows its error. */
  submitForm: (send: () => Promise<void>) => void;
}

export function usePostForm(
  values: PostFormValues,
  onChange: (values: PostFormValues) => void
): PostForm {
  const { showError } = useFeedback();
  const { runAsMember } = useMemberAction();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitCount, setSubmitCount] = useState(0);
  const [touchedPaths, setTouchedPaths] = useState(new Set<string>());
  const [serverErrors, setServerErrors] = useState<FieldErrors>({});
  const errors = findFormErrors(values, new Date());

  async function validateAndSend(send: () => Promise<void>) {
    setIsSubmitting(true);
    try {
      if (Object.keys(findFormErrors(values, new Date())).length === 0)
        await send();
    } catch (error) {
      setServerErrors(error instanceof RequestError ? error.fields : {});
      showError(error);
    }
    setIsSubmitting(false);
    setSubmitCount(count => count + 1);
  }

  return {
    values,
    isSubmitting,
    submitCount,
    setValues(changedValues) {
      // Dismissing the keyboard on submit can still commit an autocorrection.
      if (isSubmitting) return;
      setServerErrors({});
      onChange(changedValues);
    },
    touchFields: (...paths) =>
      setTouchedPaths(current => new Set([...current, ...paths])),
    getError: path =>
      submitCount > 0 || touchedPaths.has(path)
        ? (errors[path] ?? serverErrors[path])
        : undefined,
    submitForm: send => runAsMember(() => void validateAndSend(send)),
  };
}
