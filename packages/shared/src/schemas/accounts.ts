// Sign-in, the user's own account and blocks.

import { z } from 'zod';
import { HANDLE_LENGTH, SIGN_IN_CODE_LENGTH } from '../limits';
import { createTextSchema, idSchema } from './fields';

const MAX_EMAIL_LENGTH = 254;
// An RFC 5322 dot-atom at an internationalized domain. It excludes `%` and `!`,
// with which some mail servers route to another mailbox.
const EMAIL_PATTERN =
  /^(?!\.)(?!.*\.[.@])[\w.#$&'*+/=?^`{|}~-]+@(?:[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

export const roleSchema = z.enum(['member', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

export const INVALID_EMAIL_MESSAGE =
  'Enter an e-mail address like name@example.org';

/** Normalizes full-width characters, format characters and curly apostrophes. */
function normalizeEmail(email: string): string {
  return email
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/。/g, '.');
}

const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'That e-mail address is too long')
  .pipe(z.email({ pattern: EMAIL_PATTERN, error: INVALID_EMAIL_MESSAGE }));

/** Codes go to the result, because `name+tag@` may have another owner than `name@`. */
export function removeEmailTag(email: string): string {
  return email.replace(/^([^@][^+@]*)\+[^@]*/, '$1');
}

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const sessionRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    // NFKC turns the full-width digits of East Asian keyboards into ASCII.
    .overwrite(code => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(
      new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
      `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail`
    ),
});
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const handleSchema = z
  .string()
  .trim()
  .overwrite(handle => handle.replace(/^@/, ''))
  .pipe(
    createTextSchema(HANDLE_LENGTH).regex(
      /^\w*$/,
      'Use only letters A to Z, digits and underscores'
    )
  );

export const updateUserRequestSchema = z
  .object({
    handle: handleSchema,
    notify_follows: z.boolean(),
    notify_pulse: z.boolean(),
    notify_safety: z.boolean(),
    notify_updates: z.boolean(),
  })
  .partial();
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;

export const DELETION_CONFIRMATION = 'DELETE';

export const deletionRequestSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .pipe(
      z.literal(
        DELETION_CONFIRMATION,
        `Type ${DELETION_CONFIRMATION} to confirm`
      )
    ),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const userParamsSchema = z.object({ userId: idSchema });

/** The public fields of a user. */
export interface Author {
  id: string;
  handle: string;
}

/** The signed-in user's own account. */
export interface User {
  id: string;
  handle: string | null;
  role: Role;
  notify_follows: boolean;
  notify_pulse: boolean;
  notify_safety: boolean;
  notify_updates: boolean;
  suspended_until: string | null;
  is_banned: boolean;
  created_at: string;
}

export interface SessionResponse {
  token: string;
  user: User;
}

/** GET /auth/accounts/:id */
export interface AccountStatus {
  is_deleted: boolean;
}

/** GET /me/blocks */
export interface BlocksResponse {
  users: Author[];
}

/** GET /about */
export interface AboutResponse {
  contact_email: string;
}
