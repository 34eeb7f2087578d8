import { extractCode } from '@hereabouts/dev/standIns/extractCode';
import { MINUTE_MS } from '@hereabouts/shared';
import { describe, expect, it, vi } from 'vitest';
import {
  createUser,
  sendAccountDeletion,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  dependencies,
  logLines,
  requestAs,
  selectRows,
  sentMails,
} from '../../__tests__/support/testServer';
import { deleteExpiredSignInCodes } from '../../services/auth/signInCodes';

const EMAIL = 'resident@example.org';

function sendCodeRequest(email = EMAIL) {
  return requestAs().post('/auth/codes').send({ email });
}

async function requestCode(email = EMAIL) {
  await sendCodeRequest(email).expect(204);
  return extractCode(sentMails.at(-1));
}

function sendCode(code, email = EMAIL) {
  return requestAs().post('/auth/sessions').send({ email, code });
}

async function signIn(email = EMAIL) {
  return sendCode(await requestCode(email), email);
}

function sendWrongCodes(correctCode, count) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: count }, () => sendCode(wrongCode).expect(400))
  );
}

describe('requesting a code', () => {
  it('mails six digits to the address', async () => {
    await sendCodeRequest();

    expect(sentMails).toMatchObject([
      { recipient: EMAIL, text: expect.stringMatching(/code is \d{6}\n/) },
    ]);
  });

  it('responds alike whether or not the address has an account', async () => {
    const user = await createUser();

    const responses = [
      await sendCodeRequest(user.email),
      await sendCodeRequest('unknown@example.org'),
    ];

    expect(responses.map(response => response.status)).toEqual([204, 204]);
  });

  it('stores neither the code nor the address', async () => {
    const code = await requestCode();

    const [row] = await selectRows('sign_in_codes');

    expect(Object.values(row)).not.toContain(code);
    expect(JSON.stringify(row)).not.toContain('resident');
  });

  it('counts every +tag of an address against one limit', async () => {
    for (const tag of [1, 2, 3, 4, 5])
      await requestCode(`resident+${tag}@example.org`);

    const response = await sendCodeRequest();

    expect(response.body.error.code).toBe('rate_limited');
  });
});

describe('a mail that cannot be sent', () => {
  it('gives service_unavailable', async () => {
    vi.spyOn(dependencies.mailer, 'sendMail').mockRejectedValue(
      new Error('ECONNREFUSED')
    );

    const response = await sendCodeRequest();

    expect(response.body.error.code).toBe('service_unavailable');
  });

  it('does not count against the limit of the address', async () => {
    const sendMail = vi
      .spyOn(dependencies.mailer, 'sendMail')
      .mockRejectedValue(new Error('ECONNREFUSED'));
    for (let index = 0; index < 5; index++) await sendCodeRequest().expect(503);
    sendMail.mockRestore();

    const response = await signIn();

    expect(response.status).toBe(200);
  });

  it('counts against the limit if its code received a guess', async () => {
    vi.spyOn(dependencies.mailer, 'sendMail').mockImplementation(async mail => {
      await sendWrongCodes(extractCode(mail), 1);
      throw new Error('ETIMEDOUT');
    });
    for (let index = 0; index < 5; index++) await sendCodeRequest().expect(503);

    const response = await sendCodeRequest();

    expect(response.body.error.code).toBe('rate_limited');
  });
});

describe('signing in', () => {
  it('creates a member without a handle on the first sign-in', async () => {
    const response = await signIn();

    expect(response.body.user).toMatchObject({ handle: null, role: 'member' });
  });

  it('returns a token that authenticates the user', async () => {
    const { body: session } = await signIn();

    const response = await requestAs(session).get('/me');

    expect(response.body).toEqual(session.user);
  });

  it('ignores letter case, surrounding spaces and a +tag in the address', async () => {
    await signIn(' Resident@Example.org ');
    await signIn('resident+2@example.org');

    expect(await selectRows('users')).toMatchObject([{ email: EMAIL }]);
    expect(await selectRows('sessions')).toHaveLength(2);
  });

  it('accepts a code pasted with a space', async () => {
    const code = await requestCode();

    const response = await sendCode(`${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(200);
  });

  it('refuses an account that awaits deletion', async () => {
    const user = await createUser();
    await sendAccountDeletion(user);

    const response = await signIn(user.email);

    expect(response.body.error.code).toBe('account_frozen');
  });

  it('logs neither the address nor the token', async () => {
    const { body: session } = await signIn();
    await requestAs(session).get('/me');
    await expect.poll(() => logLines.join()).toContain('/me');

    expect(logLines.join()).not.toContain(EMAIL);
    expect(logLines.join()).not.toContain(session.token);
  });
});

describe('the validity of a code', () => {
  it('ends with its first use', async () => {
    const code = await requestCode();
    await sendCode(code).expect(200);

    const response = await sendCode(code);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('covers one of two concurrent uses', async () => {
    const code = await requestCode();

    const responses = await Promise.all([sendCode(code), sendCode(code)]);

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 400,
    ]);
  });

  it('does not cover another address', async () => {
    const response = await sendCode(await requestCode(), 'other@example.org');

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('outlasts a newer code, whose mail may be late', async () => {
    const firstCode = await requestCode();
    await requestCode();

    expect((await sendCode(firstCode)).status).toBe(200);
  });

  it('lasts until just under 10 minutes', async () => {
    const code = await requestCode();
    advanceClock(10 * MINUTE_MS - 1);

    expect((await sendCode(code)).status).toBe(200);
  });

  it('ends after 10 minutes', async () => {
    const code = await requestCode();
    advanceClock(10 * MINUTE_MS);

    expect((await sendCode(code)).body.error.code).toBe('invalid_code');
  });

  it('outlasts 4 wrong attempts', async () => {
    const code = await requestCode();
    await sendWrongCodes(code, 4);

    expect((await sendCode(code)).status).toBe(200);
  });

  it('ends after 5 wrong attempts, even concurrent ones', async () => {
    const code = await requestCode();
    await sendWrongCodes(code, 5);

    expect((await sendCode(code)).body.error.code).toBe('invalid_code');
  });
});

describe('deleteExpiredSignInCodes', () => {
  it('deletes only expired codes', async () => {
    await requestCode();
    advanceClock(10 * MINUTE_MS);
    await requestCode();

    await deleteExpiredSignInCodes(dependencies);

    expect(await selectRows('sign_in_codes')).toMatchObject([
      { expires_at: new Date('2026-06-15T17:20:00Z') },
    ]);
  });
});
