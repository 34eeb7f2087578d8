import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../mailer';

const MAIL = {
  recipient: 'resident+2@example.org',
  subject: 'Biscuit was seen',
  text: 'Near the park gate',
};

/** Starts an SMTP server on loopback. Resolves with its mailer and received `messages`. */
async function startSmtpServer({
  password = 'p@ss word',
  timeoutMs = undefined,
  ...handlers
} = {}) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth(credentials, _session, callback) {
      if (credentials.password === 'p@ss word')
        callback(null, { user: credentials.username });
      else callback(new Error('Invalid password'));
    },
    async onData(stream, { envelope }, callback) {
      messages.push({ envelope, source: await text(stream) });
      callback();
    },
    ...handlers,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise(resolve => server.close(resolve)));

  const smtpUrl = `smtp://mailer:${encodeURIComponent(password)}@127.0.0.1:${listener.address().port}`;
  return {
    server,
    messages,
    mailer: createSmtpMailer(
      smtpUrl,
      'Hereabouts <hello@example.org>',
      timeoutMs
    ),
  };
}

describe('the SMTP mailer', () => {
  it('sends one mail from MAIL_FROM to the recipient', async () => {
    const { mailer, messages } = await startSmtpServer();

    await mailer.sendMail(MAIL);

    expect(messages).toMatchObject([
      {
        envelope: {
          mailFrom: { address: 'hello@example.org' },
          rcptTo: [{ address: 'resident+2@example.org' }],
        },
      },
    ]);
  });

  it('sends the subject and a plain-text body', async () => {
    const { mailer, messages } = await startSmtpServer();

    await mailer.sendMail(MAIL);

    expect(messages[0].source).toContain('Content-Type: text/plain');
    expect(messages[0].source).toContain('Subject: Biscuit was seen');
    expect(messages[0].source).toContain('Near the park gate');
  });

  it('rejects when the password in SMTP_URL is wrong', async () => {
    const { mailer } = await startSmtpServer({ password: 'wrong' });

    await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({
      message: 'Sending a mail failed with EAUTH',
      isDeliveryUnknown: false,
    });
  });

  it('rejects when the server refuses the recipient', async () => {
    const { mailer } = await startSmtpServer({
      onRcptTo: (_address, _session, callback) =>
        callback(new Error('No such mailbox')),
    });

    await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({
      message: 'Sending a mail failed with EENVELOPE',
      isDeliveryUnknown: false,
    });
  });

  it('rejects as undelivered when no greeting arrives within timeoutMs', async () => {
    const { mailer } = await startSmtpServer({
      timeoutMs: 200,
      onConnect: () => undefined,
    });

    await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({
      isDeliveryUnknown: false,
    });
  });

  it('rejects with isDeliveryUnknown when the connection closes after DATA', async () => {
    const { mailer, server } = await startSmtpServer({
      async onData(stream) {
        await text(stream);
        for (const connection of server.connections) connection.close();
      },
    });

    await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({
      isDeliveryUnknown: true,
    });
  });
});
