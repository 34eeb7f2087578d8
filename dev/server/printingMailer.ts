// A Mailer that prints each sign-in code and remembers it for the control server.

import type { Mailer } from '@hereabouts/server/services/auth/mailer';
import type { MailedCode } from '../previewContract';

export interface PrintingMailer extends Mailer {
  /** Without `email`, the latest code for any address. */
  findLatestCode(email?: string): MailedCode | null;
}

export function createPrintingMailer(): PrintingMailer {
  const mailedCodes: MailedCode[] = [];

  return {
    sendSignInCode({ recipient, code }) {
      console.log(`Sign-in code for ${recipient}: ${code}`);
      mailedCodes.push({ email: recipient, code });
      return Promise.resolve();
    },
    findLatestCode: email =>
      mailedCodes.findLast(mail => !email || mail.email === email) ?? null,
  };
}
