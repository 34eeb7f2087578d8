// Users, sign-in and blocks.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type user_role as enum ('member', 'moderator');

    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      handle text check (handle ~ '^[A-Za-z0-9_]{3,20}$'),
      role user_role not null default 'member',
      notify_follows boolean not null default true,
      notify_pulse boolean not null default true,
      notify_safety boolean not null default true,
      suspended_until timestamptz(3),
      deletion_requested_at timestamptz(3),
      created_at timestamptz(3) not null
    );
    create unique index users_handle_key on users (lower(handle));
    create index users_as_authors on users (id) include (handle);
    create index users_frozen on users (id)
      where deletion_requested_at is not null;

    create table sign_in_codes (
      id uuid primary key default gen_random_uuid(),
      email_hmac text not null,
      code_hmac text not null,
      failed_attempt_count integer not null default 0,
      expires_at timestamptz(3) not null
    );
    create index sign_in_codes_by_email on sign_in_codes (email_hmac);

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz(3) not null
    );
    create index sessions_by_user on sessions (user_id);

    create table blocks (
      blocker_id uuid references users on delete cascade,
      blocked_id uuid references users on delete cascade,
      primary key (blocker_id, blocked_id),
      check (blocker_id <> blocked_id)
    );
    create index blocks_by_blocked on blocks (blocked_id);
  `.execute(database);
}
