import { extractCode } from '@hereabouts/dev/standIns/extractCode';
import { DAY_MS, MINUTE_MS } from '@hereabouts/shared';
import { describe, expect, it, vi } from 'vitest';
import { createUser } from '../../__tests__/support/factories';
import { createWrongCode, EMAIL } from '../../__tests__/support/signIn';
import {
  advanceClock,
  dependencies,
  getTimestamp,
  requestAs,
  selectRows,
  sentMails,
  START_TIME,
} from '../../__tests__/support/testServer';

function submitEmail(email = EMAIL) {
  return requestAs().post('/delete-account').type('form').send({ email });
}

async function requestCode() {
  await submitEmail().expect(200);
  return extractCode(sentMails.at(-1));
}

function submitConfirmation(code, confirmation = 'DELETE') {
  return requestAs()
    .post('/delete-account/confirm')
    .type('form')
    .send({ email: EMAIL, code, confirmation });
}

async function listDeletionTimes() {
  return (await selectRows('users')).map(user => user.deletion_requested_at);
}

describe('the e-mail form', () => {
  it('is served at GET /delete-account', async () => {
    const response = await requestAs().get('/delete-account').expect(200);

    expect(response.text).toContain(
      '<form method="post" action="/delete-account">'
    );
  });

  it('mails a code with an account deletion subject', async () => {
    await submitEmail();

    expect(sentMails).toMatchObject([
      { recipient: EMAIL, subject: 'Your Hereabouts account deletion code' },
    ]);
  });

  it('shows an invalid address again, escaped and with its error', async () => {
    const response = await submitEmail('"ann').expect(400);

    expect(response.text).toContain('value="&quot;ann"');
    expect(response.text).toContain('Enter an e-mail address like');
  });

  it('renders the confirmation form with an error when sendMail fails', async () => {
    vi.spyOn(dependencies.mailer, 'sendMail').mockRejectedValue(new Error());

    const response = await submitEmail().expect(503);

    expect(response.text).toMatch(/having trouble.*name="code"/s);
  });
});

describe('the confirmation form', () => {
  it.each([
    ['an active', {}],
    ['a banned', { banned_at: START_TIME }],
    ['a suspended', { suspended_until: getTimestamp(DAY_MS) }],
  ])('freezes %s account and ends its sessions', async (_name, columns) => {
    await createUser({ email: EMAIL, ...columns });

    await submitConfirmation(await requestCode()).expect(200);

    expect(await listDeletionTimes()).toEqual([START_TIME]);
    expect(await selectRows('sessions')).toEqual([]);
  });

  it('creates no account for an unknown address', async () => {
    const response = await submitConfirmation(await requestCode());

    expect(response.text).toContain('Nothing to delete');
    expect(await selectRows('users')).toEqual([]);
  });

  it('does not freeze the account for a wrong code', async () => {
    await createUser({ email: EMAIL });

    await submitConfirmation(createWrongCode(await requestCode())).expect(400);

    expect(await listDeletionTimes()).toEqual([null]);
  });

  it('does not consume the code when the confirmation is mistyped', async () => {
    await createUser({ email: EMAIL });
    const code = await requestCode();
    await submitConfirmation(code, 'delete').expect(400);

    expect((await submitConfirmation(code)).status).toBe(200);
  });

  it('keeps deletion_requested_at on a second request', async () => {
    await createUser({ email: EMAIL, deletion_requested_at: START_TIME });
    advanceClock(MINUTE_MS);

    await submitConfirmation(await requestCode()).expect(200);

    expect(await listDeletionTimes()).toEqual([START_TIME]);
  });
});

it('sends identical pages with and without an account until the code is valid', async () => {
  async function fetchPages() {
    const emailResponse = await submitEmail();
    const wrongCode = createWrongCode(extractCode(sentMails.at(-1)));
    return [emailResponse.text, (await submitConfirmation(wrongCode)).text];
  }
  const pagesWithoutAccount = await fetchPages();

  await createUser({ email: EMAIL });

  expect(await fetchPages()).toEqual(pagesWithoutAccount);
});
