import { MINUTE_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  createUser,
  sendAccountDeletion,
} from '../../__tests__/support/factories';
import {
  EMAIL,
  requestCode,
  sendCode,
  sendCodeRequest,
  sendWrongCodes,
  signIn,
} from '../../__tests__/support/signIn';
import {
  advanceClock,
  dependencies,
  logLines,
  requestAs,
  selectRows,
  sentMails,
} from '../../__tests__/support/testServer';
import { deleteExpiredSignInCodes } from '../../services/auth/signInCodes';

describe('requesting a code', () => {
  it('mails six digits to the address', async () => {
    await sendCodeRequest();

    expect(sentMails).toMatchObject([
      { recipient: EMAIL, text: expect.stringMatching(/code is \d{6}\n/) },
    ]);
  });

  it('responds with 204 whether or not the address has an account', async () => {
    const user = await createUser();

    const responses = [
      await sendCodeRequest({ email: user.email }),
      await sendCodeRequest({ email: 'unknown@example.org' }),
    ];

    expect(responses.map(response => response.status)).toEqual([204, 204]);
  });

  it('stores neither the code nor the address', async () => {
    const code = await requestCode();

    const [row] = await selectRows('sign_in_codes');

    expect(Object.values(row)).not.toContain(code);
    expect(JSON.stringify(row)).not.toContain('resident');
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

  it('accepts a code pasted with a space', async () => {
    const code = await requestCode();

    const response = await sendCode(`${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(200);
  });

  it('rejects an account with a pending deletion', async () => {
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

describe('a sign-in code', () => {
  it('is rejected after its first use', async () => {
    const code = await requestCode();
    await sendCode(code).expect(200);

    const response = await sendCode(code);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('is accepted for one of two concurrent requests', async () => {
    const code = await requestCode();

    const responses = await Promise.all([sendCode(code), sendCode(code)]);

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 400,
    ]);
  });

  it('is rejected for another address', async () => {
    const response = await sendCode(await requestCode(), {
      email: 'other@example.org',
    });

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('is accepted after a newer code is requested', async () => {
    const firstCode = await requestCode();
    await requestCode();

    expect((await sendCode(firstCode)).status).toBe(200);
  });

  it('is accepted 1 ms before 10 minutes', async () => {
    const code = await requestCode();
    advanceClock(10 * MINUTE_MS - 1);

    expect((await sendCode(code)).status).toBe(200);
  });

  it('is rejected after 10 minutes', async () => {
    const code = await requestCode();
    advanceClock(10 * MINUTE_MS);

    expect((await sendCode(code)).body.error.code).toBe('invalid_code');
  });

  it('is accepted after 4 wrong attempts', async () => {
    const code = await requestCode();
    await sendWrongCodes(code, 4);

    expect((await sendCode(code)).status).toBe(200);
  });

  it('is rejected after 5 concurrent wrong attempts', async () => {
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
