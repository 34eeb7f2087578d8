// Updates on posts as a fourth content type, and the freshness of votes.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add notify_updates boolean not null default true,
      add last_pet_mail_at timestamptz(3);

    -- Set when a later vote overwrites the created_at of a confirmation.
    alter table votes add first_confirmed_at timestamptz(3);

    alter table posts
      add closed_at timestamptz(3),
      add last_disputed_at timestamptz(3),
      add recent_dispute_count integer not null default 0,
      add update_count integer not null default 0,
      add last_update_at timestamptz(3);
    update posts set closed_at = updated_at where close_reason is not null;
    update posts set (last_disputed_at, recent_dispute_count) = (
      select
        max(votes.created_at),
        count(*) filter (
          where votes.created_at > coalesce(last_confirmed_at, '-infinity')
        )
      from votes where post_id = posts.id and kind = 'dispute'
    )
    where dispute_count > 0;

    create type update_type as enum ('text', 'sighting', 'claim');

    create table updates (
      id uuid primary key,
      post_id uuid not null references posts on delete cascade,
      author_id uuid not null references users on delete cascade,
      type update_type not null,
      -- text and the next four columns are null in an erased sighting or claim.
      text text check (char_length(text) between 1 and 280),
      contact_text text check (char_length(contact_text) between 1 and 60),
      seen_lat double precision check (seen_lat between -90 and 90),
      seen_lng double precision check (seen_lng between -180 and 180),
      seen_at timestamptz(3),
      hidden_by hidden_by,
      created_at timestamptz(3) not null,
      check (type <> 'text' or (text is not null and contact_text is null)),
      check (
        num_nonnulls(seen_lat, seen_lng, seen_at) =
          case when type = 'sighting' and text is not null then 3 else 0 end
      )
    );
    create index updates_by_post on updates (post_id, created_at);
    create index updates_by_author on updates (author_id);
    create index updates_hidden on updates (created_at)
      where hidden_by is not null;
    create index updates_with_private_fields on updates (post_id)
      where type <> 'text' and text is not null;

    alter table photos
      add update_id uuid references updates on delete set null,
      add check (
        update_id is null or (post_id is null and check_status = 'passed')
      );
    create unique index photos_by_update on photos (update_id)
      where update_id is not null;

    alter table notifications
      add update_id uuid references updates on delete cascade;
    create index notifications_by_update on notifications (update_id)
      where update_id is not null;

    -- content_type is recreated, because a transaction cannot use an enum value
    -- that it added with "alter type".
    drop view contents;
    alter table reports drop post_id, drop question_id, drop answer_id;
    alter type content_type rename to previous_content_type;
    create type content_type as enum ('post', 'question', 'answer', 'update');
    alter table reports alter target_type
      type content_type using target_type::text::content_type;
    alter table moderation_actions alter target_type
      type content_type using target_type::text::content_type;
    drop type previous_content_type;

    alter table reports
      add post_id uuid references posts on delete cascade generated always as
        (case when target_type = 'post' then target_id end) stored,
      add question_id uuid references questions on delete cascade generated always as
        (case when target_type = 'question' then target_id end) stored,
      add answer_id uuid references answers on delete cascade generated always as
        (case when target_type = 'answer' then target_id end) stored,
      add update_id uuid references updates on delete cascade generated always as
        (case when target_type = 'update' then target_id end) stored;
    create index reports_by_post on reports (post_id);
    create index reports_by_question on reports (question_id);
    create index reports_by_answer on reports (answer_id);
    create index reports_by_update on reports (update_id);

    create view contents as
      select 'post'::content_type as type, id, author_id, hidden_by, created_at
      from posts
      union all
      select 'question'::content_type, id, author_id, hidden_by, created_at
      from questions
      union all
      select 'answer'::content_type, id, author_id, hidden_by, created_at
      from answers
      union all
      select 'update'::content_type, id, author_id, hidden_by, created_at
      from updates;
  `.execute(database);
}
