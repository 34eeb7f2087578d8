// Notifications store references in place of text, and all recipients of one
// event share its id. A user keeps the 10 newest device tokens.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table notifications
      drop constraint notifications_pkey,
      drop constraint notifications_post_id_user_id_key,
      drop constraint notifications_answer_id_user_id_key,
      drop constraint notifications_check,
      add primary key (id, user_id),
      alter column id drop default,
      -- Text, so that a new kind or target type needs no migration.
      alter column kind type text,
      alter column target_type type text,
      add column question_id uuid references questions on delete cascade,
      drop column body,
      -- The title is the only record of which follow matched.
      alter column title type jsonb using case
        when kind <> 'follow' then '{}'
        when title like '% place you follow' then '{"follow_type": "place"}'
        when title like '% topic you follow' then '{"follow_type": "topic"}'
        else '{"follow_type": "person"}'
      end::jsonb;
    alter table notifications rename column title to details;
    alter table notifications alter column details set default '{}';
    drop type notification_kind;

    create index notifications_by_post on notifications (post_id)
      where post_id is not null;
    create index notifications_by_question on notifications (question_id)
      where question_id is not null;
    create index notifications_by_answer on notifications (answer_id)
      where answer_id is not null;
    create index notifications_by_creation on notifications (created_at);

    delete from device_tokens where token in (
      select token from (
        select token, row_number() over (partition by user_id order by updated_at desc)
        from device_tokens
      ) as ranked_tokens
      where row_number > 10
    );
  `.execute(database);
}
