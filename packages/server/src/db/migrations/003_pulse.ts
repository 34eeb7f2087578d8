// Pulse questions and answers.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table questions (
      id uuid primary key,
      author_id uuid not null references users on delete cascade,
      text text not null check (char_length(text) between 5 and 140),
      lat double precision not null check (lat between -90 and 90),
      lng double precision not null check (lng between -180 and 180),
      position geography(point) not null generated always as
        (st_point(lng, lat)::geography) stored,
      closes_at timestamptz(3) not null,
      hidden_by hidden_by,
      created_at timestamptz(3) not null
    );
    create index questions_by_closing on questions (closes_at);
    create index questions_by_author on questions (author_id, closes_at);
    create index questions_hidden on questions (created_at)
      where hidden_by is not null;

    create table answers (
      id uuid primary key,
      question_id uuid not null references questions on delete cascade,
      author_id uuid not null references users on delete cascade,
      text text not null check (char_length(text) between 1 and 280),
      distance_m integer not null
        check (distance_m between 0 and 1000 and distance_m % 100 = 0),
      hidden_by hidden_by,
      created_at timestamptz(3) not null
    );
    create index answers_by_question on answers (question_id, created_at);
    create index answers_by_author on answers (author_id, created_at);
    create index answers_hidden on answers (created_at)
      where hidden_by is not null;
  `.execute(database);
}
