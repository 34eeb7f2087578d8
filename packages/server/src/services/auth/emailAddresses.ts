// The canonical forms of an e-mail address. Each function takes an address that
// the request schema has trimmed and lowercased.

import { domainToASCII } from 'node:url';
import { INVALID_EMAIL_MESSAGE, removeEmailTag } from '@hereabouts/shared';
import { createValidationError } from '../errors/ApiError';
import { calculateHmac } from './hashes';

/** Drops a `+tag` and encodes the domain as ASCII. */
export function toDeliveryAddress(email: string): string {
  const [localPart = '', domain = ''] = removeEmailTag(email).split('@');
  const asciiDomain = domainToASCII(domain);
  if (!asciiDomain)
    throw createValidationError({ email: INVALID_EMAIL_MESSAGE });

  return `${localPart}@${asciiDomain}`;
}

/** Equal for all addresses of one mailbox, as is the `users.mailbox_key` column. */
export function toMailboxKey(email: string): string {
  return toDeliveryAddress(email).replace(
    /^(.*)@(?:gmail|googlemail)\.com$/,
    (_address, name: string) => `${name.replaceAll('.', '')}@gmail.com`
  );
}

/** Identifies the mailbox of `email` without storing the address. */
export function calculateEmailHmac(authSecret: string, email: string): string {
  return calculateHmac(authSecret, 'email', toMailboxKey(email));
}
