// A react-hook-form form that saves its values to account storage on each change.

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { useSession } from '../context/SessionContext';
import { createAccountValue } from '../services/storage/storedValue';

/** `id` changes with the values, so only a repeat of the same values is deduplicated. */
type Draft<Values> = Values & { id: string };

export function useDraftForm<Values extends FieldValues>(
  storageKey: string,
  schema: z.ZodType<Values, Values>,
  initialValues: Values
) {
  const userId = useSession().user?.id ?? null;
  const [initialJson] = useState(JSON.stringify(initialValues));
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const versionRef = useRef({ id: createUuid(), json: initialJson });
  const { reset, subscribe } = form;

  useEffect(() => {
    const storedDraft = createAccountValue<Draft<Values>>(userId, storageKey);

    void storedDraft.load().then(draft => {
      if (!draft || versionRef.current.json !== initialJson) return;
      const { id, ...values } = draft;
      versionRef.current = { id, json: JSON.stringify(values) };
      reset(values as unknown as Values, { keepDefaultValues: true });
    });

    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json === versionRef.current.json) return;
        const id = createUuid();
        versionRef.current = { id, json };
        void storedDraft.save(json === initialJson ? null : { ...values, id });
      },
    });
  }, [initialJson, reset, storageKey, subscribe, userId]);

  async function clearDraft() {
    reset();
    // The subscription has ended if the screen has unmounted.
    await createAccountValue(userId, storageKey).save(null);
  }

  /** Clears the draft if `send` resolves with true and the values are unchanged. */
  function submitDraft(
    send: (draft: Draft<Values>) => Promise<boolean>
  ): Promise<void> {
    return form.handleSubmit(async values => {
      const { id } = versionRef.current;
      const isSent = await send({ ...values, id });
      if (isSent && versionRef.current.id === id) await clearDraft();
    })();
  }

  return { form, submitDraft, clearDraft };
}

export function useTextDraftForm(storageKey: string, textSchema: z.ZodString) {
  return useDraftForm(storageKey, z.object({ text: textSchema }), { text: '' });
}
