// Sends sign-in codes over SMTP.

import { createTransport } from 'nodemailer';

interface SignInMail {
  recipient: string;
  code: string;
  lifetimeMinutes: number;
}

export interface Mailer {
  sendSignInCode(mail: SignInMail): Promise<void>;
}

// Shorter than the app's request timeout, so that the app gets the error.
const SMTP_TIMEOUT_MS = 7_000;

export function createSmtpMailer(smtpUrl: string, mailFrom: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSignInCode({ recipient, code, lifetimeMinutes }) {
      await transport.sendMail({
        from: mailFrom,
        to: { name: '', address: recipient },
        subject: 'Your Hereabouts sign-in code',
        text: [
          `Your Hereabouts sign-in code is ${code}`,
          '',
          `It works once, within ${lifetimeMinutes} minutes.`,
          'If you did not ask for it, you can ignore this e-mail.',
        ].join('\n'),
      });
    },
  };
}
