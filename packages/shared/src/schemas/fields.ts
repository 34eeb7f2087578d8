// Field schemas that several requests share. Forms display their messages
// verbatim, so the messages are user-facing text.

import { z } from 'zod';
import type { LengthRange } from '../limits';
import { countCharacters, normalizeText } from '../rules/text';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const MAX_LINE_COUNT = 20;

export function createTextSchema({ min, max }: LengthRange) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      'Remove the unsupported characters'
    )
    .refine(
      text => countCharacters(text) >= min,
      min === 1 ? 'This can’t be empty' : `Use at least ${min} characters`
    )
    .refine(
      text => countCharacters(text) <= max,
      `Use at most ${max} characters`
    )
    .refine(
      text => text.split('\n').length <= MAX_LINE_COUNT,
      `Use at most ${MAX_LINE_COUNT} lines`
    );
}

export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true });

/** Rejects an empty string, which z.coerce.number() would parse as 0. */
export const queryNumberSchema = z.string().trim().min(1).transform(Number);

export const cursorSchema = z.base64url().min(1).max(300);

export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;
