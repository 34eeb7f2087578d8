import { extractCode } from '@hereabouts/dev/standIns/extractCode';
import { describe, expect, it, vi } from 'vitest';
import {
  EMAIL,
  requestCode,
  requestCodes,
  sendCode,
  sendCodeRequest,
  sendWrongCodes,
  signIn,
} from '../../__tests__/support/signIn';
import { dependencies, selectRows } from '../../__tests__/support/testServer';
import { sendSignInCode } from '../../services/auth/signInCodes';
import { MailError } from '../../services/mail/mailer';

const OTHER_CLIENTS = [1, 2, 3].map(host => ({ ip: `198.51.100.${host}` }));
const [FIRST_CLIENT, SECOND_CLIENT, THIRD_CLIENT] = OTHER_CLIENTS;

describe('code requests', () => {
  it('counts every spelling of a mailbox against one limit', async () => {
    await requestCodes(5, { email: 'a.nn+1@googlemail.com' });

    const response = await sendCodeRequest({ email: 'ann@gmail.com' });

    expect(response.body.error.code).toBe('rate_limited');
  });

  it('counts the IPv6 addresses of one /64 together', async () => {
    await requestCodes(5, { ip: '2001:db8::1' });

    const response = await sendCodeRequest({ ip: '2001:db8::2' });

    expect(response.body.error.code).toBe('rate_limited');
  });

  it('allows a sign-in after 20 requests from another IP address', async () => {
    await requestCodes(20, FIRST_CLIENT);

    expect((await signIn()).status).toBe(200);
  });

  it('rejects the 16th code of a mailbox within an hour', async () => {
    for (const client of OTHER_CLIENTS) await requestCodes(5, client);

    expect((await sendCodeRequest()).body.error.code).toBe('rate_limited');
  });

  it('does not count a rejected request', async () => {
    await requestCodes(7);

    const counters = await selectRows('rate_limits');

    expect(counters.map(counter => counter.points)).toEqual([5, 5, 5]);
  });
});

describe('wrong guesses from other IP addresses', () => {
  it('do not invalidate a code for a new network after 20 from one address', async () => {
    const code = await requestCode();
    await sendWrongCodes(code, 20, FIRST_CLIENT);

    expect((await sendCode(code, { ip: '203.0.113.9' })).status).toBe(200);
  });

  it('invalidate a code for new networks after 10 in total', async () => {
    const code = await requestCode();
    await sendWrongCodes(code, 5, FIRST_CLIENT);
    await sendWrongCodes(code, 5, SECOND_CLIENT);

    const response = await sendCode(code, THIRD_CLIENT);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('do not invalidate a code for the network that requested it', async () => {
    const code = await requestCode();
    for (const client of OTHER_CLIENTS) await sendWrongCodes(code, 5, client);

    expect((await sendCode(code)).status).toBe(200);
  });
});

function mockMailFailure({ isDeliveryUnknown }) {
  return vi
    .spyOn(dependencies.mailer, 'sendMail')
    .mockRejectedValue(new MailError('ECONNECTION', isDeliveryUnknown));
}

describe('a mail that the SMTP server did not receive', () => {
  it('returns service_unavailable', async () => {
    mockMailFailure({ isDeliveryUnknown: false });

    const response = await sendCodeRequest();

    expect(response.body.error.code).toBe('service_unavailable');
  });

  it('does not count against the limit of the address', async () => {
    const sendMail = mockMailFailure({ isDeliveryUnknown: false });
    await requestCodes(5);
    sendMail.mockRestore();

    expect((await signIn()).status).toBe(200);
  });

  it('counts against the limit if its code received a guess', async () => {
    vi.spyOn(dependencies.mailer, 'sendMail').mockImplementation(async mail => {
      await sendWrongCodes(extractCode(mail), 1);
      throw new MailError('ETIMEDOUT', false);
    });
    await requestCodes(5);

    expect((await sendCodeRequest()).body.error.code).toBe('rate_limited');
  });
});

describe('a mail whose delivery is unknown', () => {
  it('keeps its code valid after a connection error', async () => {
    const sendMail = mockMailFailure({ isDeliveryUnknown: true });
    await sendCodeRequest().expect(503);

    const response = await sendCode(extractCode(sendMail.mock.lastCall[0]));

    expect(response.status).toBe(200);
  });

  it('keeps its code valid after sendSignInCode rejects at deadlineMs', async () => {
    const sendMail = vi
      .spyOn(dependencies.mailer, 'sendMail')
      .mockReturnValue(new Promise(() => undefined));
    const parameters = { email: EMAIL, ip: '192.0.2.1', purpose: 'sign-in' };
    await expect(
      sendSignInCode(dependencies, parameters, 1)
    ).rejects.toMatchObject({ code: 'service_unavailable' });

    const response = await sendCode(extractCode(sendMail.mock.lastCall[0]));

    expect(response.status).toBe(200);
  });
});
