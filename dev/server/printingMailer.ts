// A Mailer that prints each mail, and stores sign-in codes for the control server.

import type { Mailer } from '@hereabouts/server/services/mail/mailer';
import type { MailedCode } from '../previewContract';
import { extractCode } from '../standIns/extractCode';

export interface PrintingMailer extends Mailer {
  /** Without `email`, the latest code for any address. */
  findLatestCode(email?: string): MailedCode | null;
}

export function createPrintingMailer(): PrintingMailer {
  const mailedCodes: MailedCode[] = [];

  return {
    sendMail(mail) {
      const code = extractCode(mail);
      if (code) {
        console.log(`Sign-in code for ${mail.recipient}: ${code}`);
        mailedCodes.push({ email: mail.recipient, code });
      } else {
        console.log(`Mail to ${mail.recipient}: ${mail.subject}\n${mail.text}`);
      }
      return Promise.resolve();
    },
    findLatestCode: email =>
      mailedCodes.findLast(mail => !email || mail.email === email) ?? null,
  };
}
