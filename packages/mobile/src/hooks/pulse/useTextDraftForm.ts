// A form with one text field whose draft is saved on each change.

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { useSession } from '../../context/SessionContext';
import { createAccountValue } from '../../services/storage/storedValue';

/** `id` changes with `text`, so only a repeat of the same text is deduplicated. */
interface TextDraft {
  id: string;
  text: string;
}

export function useTextDraftForm(storageKey: string, textSchema: z.ZodString) {
  const userId = useSession().user?.id ?? null;
  const form = useForm({
    resolver: zodResolver(z.object({ text: textSchema })),
    defaultValues: { text: '' },
  });
  const draftRef = useRef<TextDraft>({ id: '', text: '' });
  const { setValue, subscribe } = form;

  useEffect(() => {
    const storedDraft = createAccountValue<TextDraft>(userId, storageKey);

    void storedDraft.load().then(draft => {
      if (!draft || draftRef.current.text) return;
      draftRef.current = draft;
      setValue('text', draft.text);
    });

    return subscribe({
      formState: { values: true },
      callback({ values: { text } }) {
        if (text === draftRef.current.text) return;
        draftRef.current = { id: createUuid(), text };
        void storedDraft.save(text ? draftRef.current : null);
      },
    });
  }, [setValue, storageKey, subscribe, userId]);

  async function clearDraft() {
    form.reset();
    // The subscription has ended if the screen has unmounted.
    await createAccountValue(userId, storageKey).save(null);
  }

  /** Clears the draft when `send` resolves with true, unless it has changed. */
  function submitDraft(
    send: (draft: TextDraft) => Promise<boolean>
  ): Promise<void> {
    return form.handleSubmit(async ({ text }) => {
      const { id } = draftRef.current;
      const isSent = await send({ id, text });
      if (isSent && draftRef.current.id === id) await clearDraft();
    })();
  }

  return { form, submitDraft, clearDraft };
}
