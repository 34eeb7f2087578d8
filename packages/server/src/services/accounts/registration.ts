// Finds the account of an e-mail address, and creates it on the first sign-in.

import { isDisposableEmail } from 'disposable-email-domains-js';
import type { Database } from '../../db/database';
import type { Row } from '../../db/tables';
import { toDeliveryAddress, toMailboxKey } from '../auth/emailAddresses';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors/ApiError';
import { selectRetainedSuspension } from './retainedSuspensions';

/**
 * Version 1.0 allowed one account per spelling of a Gmail address. Each of them
 * matches its own spelling, and any other spelling matches the oldest.
 */
export function findUserByEmail(
  database: Database,
  email: string
): Promise<Row<'users'> | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('mailbox_key', '=', toMailboxKey(email))
    .orderBy(eb => eb('email', '=', toDeliveryAddress(email)), 'desc')
    .orderBy('created_at')
    .orderBy('id')
    .executeTakeFirst();
}

/** Concurrent calls for one mailbox return the same row. */
export async function registerUser(
  dependencies: Dependencies,
  email: string
): Promise<Row<'users'>> {
  const { clock, database } = dependencies;
  const mailboxKey = toMailboxKey(email);
  if (isDisposableEmail(mailboxKey))
    throw new ApiError(
      'disposable_email',
      'A new account cannot use an address at a disposable-mail domain'
    );

  return database
    .insertInto('users')
    .values({
      email: mailboxKey,
      suspended_until: selectRetainedSuspension(dependencies, email),
      created_at: clock.getNow(),
    })
    .onConflict(conflict =>
      conflict.column('email').doUpdateSet({ email: mailboxKey })
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}
