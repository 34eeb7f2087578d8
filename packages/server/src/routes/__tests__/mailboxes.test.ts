import { describe, expect, it } from 'vitest';
import { createUser } from '../../__tests__/support/factories';
import { requestCode, signIn } from '../../__tests__/support/signIn';
import {
  advanceClock,
  selectRows,
  sentMails,
} from '../../__tests__/support/testServer';

async function signInForUserId(email) {
  return (await signIn(email)).body.user.id;
}

describe('two addresses', () => {
  it.each([
    [' Resident@Example.org ', 'resident+2@example.org'],
    ['ann.lee@gmail.com', 'a.n.nlee@gmail.com'],
    ['annlee@gmail.com', 'Ann.Lee+x@googlemail.com'],
    ['info@bäckerei.example', 'info@xn--bckerei-5wa.example'],
    ['o’neil@example.org', "o'neil@example.org"],
  ])('%j and %j share an account', async (first, second) => {
    expect(await signInForUserId(first)).toBe(await signInForUserId(second));
  });

  it.each([
    ['ann.lee@example.org', 'annlee@example.org'],
    ['ann.lee@my.gmail.com', 'annlee@my.gmail.com'],
  ])('%j and %j have separate accounts', async (first, second) => {
    expect(await signInForUserId(first)).not.toBe(
      await signInForUserId(second)
    );
  });
});

it('mails the code for name+tag@ to name@', async () => {
  await requestCode({ email: 'name+tag@example.org' });

  expect(sentMails).toMatchObject([{ recipient: 'name@example.org' }]);
});

describe('existing accounts of one Gmail mailbox', () => {
  const EMAILS = ['a.nn@gmail.com', 'ann@gmail.com', 'an.n@googlemail.com'];

  async function createAccounts() {
    const users = [];
    for (const email of EMAILS) {
      users.push(await createUser({ email }));
      advanceClock(1);
    }
    return users;
  }

  it('each sign in with their exact address', async () => {
    for (const user of await createAccounts())
      expect(await signInForUserId(user.email)).toBe(user.id);
  });

  it('resolve a new spelling to the oldest account', async () => {
    const [oldestUser] = await createAccounts();

    expect(await signInForUserId('a.n.n@gmail.com')).toBe(oldestUser.id);
  });
});

describe('disposable-mail domains', () => {
  it.each(['ann@mailinator.com', 'ann@inbox.mailinator.com'])(
    'rejects a new account for %s',
    async email => {
      const response = await signIn(email);

      expect(response.body.error.code).toBe('disposable_email');
      expect(await selectRows('users')).toEqual([]);
    }
  );

  it('signs in to an existing account', async () => {
    const user = await createUser({ email: 'ann@mailinator.com' });

    expect(await signInForUserId(user.email)).toBe(user.id);
  });

  it.each(['privaterelay.appleid.com', 'duck.com', 'mozmail.com'])(
    'accepts the relay %s',
    async domain => {
      expect((await signIn(`ann@${domain}`)).status).toBe(200);
    }
  );
});
