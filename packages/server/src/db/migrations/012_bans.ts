// Bans, reports that outlive their target, and the suspensions of purged accounts.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users add banned_at timestamptz(3);
    drop index users_frozen;
    create index users_inactive on users (id)
      where deletion_requested_at is not null or banned_at is not null;
    create index users_moderators on users (id) where role = 'moderator';

    create table retained_suspensions (
      email_hmac text primary key,
      suspended_until timestamptz(3) not null
    );

    alter type flag_reason add value 'duplicate_posts';
    alter type flag_reason add value 'coordinated_votes';

    alter table reports
      add author_id uuid references users on delete cascade,
      -- True if the target was edited after the last decision on it.
      add is_repeatable boolean not null default false,
      alter post_id drop expression,
      alter question_id drop expression,
      alter answer_id drop expression,
      alter update_id drop expression;
    update reports set author_id = (
      select author_id from contents
      where contents.id = target_id and contents.type = target_type
    );
    alter table reports
      alter author_id set not null,
      drop target_id,
      drop constraint reports_post_id_fkey,
      drop constraint reports_question_id_fkey,
      drop constraint reports_answer_id_fkey,
      drop constraint reports_update_id_fkey;
    alter table reports
      add foreign key (post_id) references posts on delete set null,
      add foreign key (question_id) references questions on delete set null,
      add foreign key (answer_id) references answers on delete set null,
      add foreign key (update_id) references updates on delete set null,
      -- Null once the target is deleted.
      add target_id uuid generated always as
        (coalesce(post_id, question_id, answer_id, update_id)) stored;
    create index reports_by_target on reports (target_id);
    create index reports_by_author on reports (author_id);
    create index reports_open on reports (target_id) where status = 'open';
    create unique index reports_open_auto_flag
      on reports (target_id, target_type, reason)
      where reporter_id is null and status = 'open';

    alter type moderation_action add value 'ban';
    alter type moderation_action add value 'reinstate';

    alter table moderation_actions
      alter target_type type text,
      add expected_version integer,
      -- Orders the actions of one created_at.
      add sequence_number integer generated always as identity;
    create index moderation_actions_by_author on moderation_actions (author_id);

    analyze users, reports;
  `.execute(database);
}
