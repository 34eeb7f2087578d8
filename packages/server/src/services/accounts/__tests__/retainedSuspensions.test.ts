import { DAY_MS, HOUR_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  createUser,
  sendAccountDeletion,
} from '../../../__tests__/support/factories';
import {
  advanceClock,
  dependencies,
  getTimestamp,
  selectRows,
} from '../../../__tests__/support/testServer';
import { purgeFrozenAccounts } from '../deletion';
import { registerUser } from '../registration';

async function createPurgedUser(columns) {
  await sendAccountDeletion(
    await createUser({ email: 'dan@gmail.com', ...columns })
  ).expect(202);
  advanceClock(HOUR_MS);
  await purgeFrozenAccounts(dependencies);
}

describe('a new account of a purged mailbox', () => {
  it.each([
    [
      'the end of a suspension',
      { suspended_until: '2026-06-20T17:00:00Z' },
      new Date('2026-06-20T17:00:00Z'),
    ],
    [
      '30 days after the deletion of a banned account',
      { banned_at: '2026-01-01T00:00:00Z' },
      new Date('2026-07-15T17:00:00Z'),
    ],
    [
      'null after a suspension that had ended',
      { suspended_until: '2026-06-01T00:00:00Z' },
      null,
    ],
  ])('sets suspended_until to %s', async (_name, columns, expected) => {
    await createPurgedUser(columns);

    const user = await registerUser(dependencies, 'd.an+new@googlemail.com');

    expect(user.suspended_until).toEqual(expected);
  });
});

describe('retained_suspensions', () => {
  it('does not contain the address', async () => {
    await createPurgedUser({ suspended_until: getTimestamp(DAY_MS) });

    expect(await selectRows('retained_suspensions')).toEqual([
      {
        email_hmac: expect.stringMatching(/^[\w-]{43}$/),
        suspended_until: new Date('2026-06-16T17:00:00Z'),
      },
    ]);
  });

  it('is emptied by the first purge after suspended_until', async () => {
    await createPurgedUser({ suspended_until: getTimestamp(DAY_MS) });
    advanceClock(DAY_MS);

    await purgeFrozenAccounts(dependencies);

    expect(await selectRows('retained_suspensions')).toEqual([]);
  });
});
