// Sends plain-text mail over SMTP.

import { Readable } from 'node:stream';
import { MINUTE_MS } from '@hereabouts/shared';
import { createTransport } from 'nodemailer';

export interface Mail {
  recipient: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the SMTP server accepts `mail`. Rejects with a MailError. */
  sendMail(mail: Mail): Promise<void>;
}

/** Safe to log: it omits the SMTP reply, which can quote the recipient. */
export class MailError extends Error {
  /** True if the SMTP server may have received the mail and did not reply. */
  readonly isDeliveryUnknown: boolean;

  constructor(smtpErrorCode: string, isDeliveryUnknown: boolean) {
    super(`Sending a mail failed with ${smtpErrorCode}`);
    this.isDeliveryUnknown = isDeliveryUnknown;
  }
}

interface SmtpError {
  code: string;
  responseCode?: number;
}

/** `timeoutMs` covers one whole SMTP exchange. */
export function createSmtpMailer(
  smtpUrl: string,
  mailFrom: string,
  timeoutMs = MINUTE_MS
): Mailer {
  const transport = createTransport(smtpUrl);

  return {
    async sendMail({ recipient, subject, text }) {
      // The transport reads `body` only after it has connected and logged in.
      const body = Readable.from(Buffer.from(text));
      try {
        await transport.sendMail({
          from: mailFrom,
          to: { name: '', address: recipient },
          subject,
          text: body,
          signal: AbortSignal.timeout(timeoutMs),
        });
      } catch (error) {
        const { code, responseCode } = error as SmtpError;
        throw new MailError(
          code,
          body.readableDidRead && responseCode === undefined
        );
      }
    },
  };
}
