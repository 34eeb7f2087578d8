// Reads the one-time code from a mail that a stand-in mailer received.

import type { Mail } from '@hereabouts/server/services/mail/mailer';

export function extractCode({ text }: Mail): string | undefined {
  return /^Your .* code is (\d+)/.exec(text)?.[1];
}
