// Mailbox keys, session expiry, and wrong guesses of a code per network.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Not unique, because existing accounts may share a Gmail mailbox.
    alter table users add mailbox_key text not null generated always as (
      case when split_part(email, '@', 2) in ('gmail.com', 'googlemail.com')
        then replace(split_part(email, '@', 1), '.', '') || '@gmail.com'
        else email
      end
    ) stored;
    create index users_by_mailbox on users (mailbox_key);

    -- The last use of an existing session is unknown, so its timeout starts now.
    alter table sessions add last_used_at timestamptz(3) not null default now();

    alter table sign_in_codes
      add network_hmac text not null default '',
      add failed_network_hmacs text[] not null default '{}';
    delete from sign_in_codes where failed_attempt_count >= 5;
    alter table sign_in_codes
      alter network_hmac drop default,
      drop failed_attempt_count;
  `.execute(database);
}
