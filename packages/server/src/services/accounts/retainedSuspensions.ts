// Retains a suspension or ban after the purge of its account, under an HMAC of
// the mailbox. A new account of that mailbox starts suspended.

import { DAY_MS } from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Row } from '../../db/tables';
import { calculateEmailHmac } from '../auth/emailAddresses';
import type { Dependencies } from '../dependencies';

const BAN_RETENTION_MS = 30 * DAY_MS;

export async function retainSuspension(
  { clock, config, database }: Dependencies,
  user: Row<'users'> & { deletion_requested_at: Date }
): Promise<void> {
  const suspendedUntil = user.banned_at
    ? new Date(user.deletion_requested_at.getTime() + BAN_RETENTION_MS)
    : user.suspended_until;
  if (!suspendedUntil || suspendedUntil <= clock.getNow()) return;

  await database
    .insertInto('retained_suspensions')
    .values({
      email_hmac: calculateEmailHmac(config.authSecret, user.email),
      suspended_until: suspendedUntil,
    })
    .onConflict(conflict =>
      conflict.column('email_hmac').doUpdateSet({
        suspended_until: sql`greatest(retained_suspensions.suspended_until, excluded.suspended_until)`,
      })
    )
    .execute();
}

/** A subquery for the `suspended_until` of a new account; null for most mailboxes. */
export function selectRetainedSuspension(
  { config, database }: Dependencies,
  email: string
) {
  return database
    .selectFrom('retained_suspensions')
    .select('suspended_until')
    .where('email_hmac', '=', calculateEmailHmac(config.authSecret, email));
}

export async function deleteEndedSuspensions({
  clock,
  database,
}: Dependencies): Promise<void> {
  await database
    .deleteFrom('retained_suspensions')
    .where('suspended_until', '<=', clock.getNow())
    .execute();
}
