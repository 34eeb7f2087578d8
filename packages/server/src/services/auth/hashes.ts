// Hashes of secrets. The database stores no secret in plain text.

import { createHmac, hash } from 'node:crypto';

export function calculateHmac(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}

/** A token has 256 random bits, so it needs neither a salt nor a key. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
