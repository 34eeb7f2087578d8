// A draft form with one text field.

import { z } from 'zod';
import { useDraftForm } from '../useDraftForm';

export function useTextDraftForm(storageKey: string, textSchema: z.ZodString) {
  return useDraftForm(storageKey, z.object({ text: textSchema }), { text: '' });
}
