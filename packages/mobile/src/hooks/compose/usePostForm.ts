// The form state of Compose and Edit.

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useFeedback } from '../../context/FeedbackContext';
import {
  findFieldName,
  postFormSchema,
  type PostFormValues,
} from '../../helpers/compose/postForm';
import { RequestError } from '../../helpers/errors/RequestError';

export type PostFormControl = Control<PostFormValues>;

export function usePostForm(defaultValues: PostFormValues) {
  const { showError } = useFeedback();
  const form = useForm({
    resolver: zodResolver(postFormSchema),
    defaultValues,
    mode: 'onTouched',
    // PostFormLayout scrolls instead, also to errors outside text inputs.
    shouldFocusError: false,
  });

  /** Shows field errors beside their fields, and any other error as a toast. */
  function showRequestError(error: unknown) {
    const fields = error instanceof RequestError ? error.fields : {};
    let hasFieldError = false;
    for (const [path, message] of Object.entries(fields)) {
      const name = findFieldName(path, form.getValues('category'));
      if (!name) continue;
      form.setError(name, { type: 'server', message });
      hasFieldError = true;
    }
    if (!hasFieldError) showError(error);
  }

  return { form, showRequestError };
}
