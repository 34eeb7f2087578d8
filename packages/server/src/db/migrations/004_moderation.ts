// Reports, the record of moderators' actions, and one view of all content.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type content_type as enum ('post', 'question', 'answer');

    create view contents as
      select 'post'::content_type as type, id, author_id, hidden_by, created_at
      from posts
      union all
      select 'question'::content_type, id, author_id, hidden_by, created_at
      from questions
      union all
      select 'answer'::content_type, id, author_id, hidden_by, created_at
      from answers;

    create type flag_reason as enum (
      'false', 'unsafe', 'spam', 'private_info', 'explicit_photo',
      'abusive_language'
    );
    create type report_status as enum ('open', 'actioned', 'dismissed');

    create table reports (
      id uuid primary key default gen_random_uuid(),
      target_type content_type not null,
      target_id uuid not null,
      -- Null for an auto-flag.
      reporter_id uuid references users on delete cascade,
      reason flag_reason not null,
      status report_status not null default 'open',
      -- These give target_id a foreign key for each target_type.
      post_id uuid references posts on delete cascade generated always as
        (case when target_type = 'post' then target_id end) stored,
      question_id uuid references questions on delete cascade generated always as
        (case when target_type = 'question' then target_id end) stored,
      answer_id uuid references answers on delete cascade generated always as
        (case when target_type = 'answer' then target_id end) stored,
      unique (target_id, target_type, reporter_id)
    );
    create unique index reports_open_auto_flag
      on reports (target_id, target_type, reason)
      where reporter_id is null and status = 'open';
    create index reports_open on reports (target_id) where status = 'open';
    create index reports_by_reporter on reports (reporter_id);
    create index reports_by_post on reports (post_id);
    create index reports_by_question on reports (question_id);
    create index reports_by_answer on reports (answer_id);

    create type moderation_action as enum (
      'hide', 'restore', 'dismiss', 'suspend_author'
    );

    create table moderation_actions (
      id uuid primary key default gen_random_uuid(),
      moderator_id uuid references users on delete set null,
      author_id uuid not null references users on delete cascade,
      target_type content_type not null,
      target_id uuid not null,
      action moderation_action not null,
      created_at timestamptz(3) not null
    );
  `.execute(database);
}
