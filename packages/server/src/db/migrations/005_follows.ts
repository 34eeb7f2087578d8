// Follows, and the notifications that they cause.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type follow_target_type as enum ('topic', 'place', 'person');

    create table follows (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      target_type follow_target_type not null,
      topic post_category,
      place_name text check (char_length(place_name) between 1 and 60),
      place_lat double precision check (place_lat between -90 and 90),
      place_lng double precision check (place_lng between -180 and 180),
      place_radius_m integer check (place_radius_m between 100 and 10000),
      place_position geography(point) generated always as
        (st_point(place_lng, place_lat)::geography) stored,
      person_id uuid references users on delete cascade,
      created_at timestamptz(3) not null,
      unique (user_id, topic),
      unique (user_id, person_id),
      unique (user_id, place_name, place_lat, place_lng, place_radius_m),
      check (person_id <> user_id),
      check ((target_type = 'topic') = (topic is not null)),
      check ((target_type = 'person') = (person_id is not null)),
      check (
        num_nonnulls(place_name, place_lat, place_lng, place_radius_m) =
          case when target_type = 'place' then 4 else 0 end
      )
    );
    create index follows_by_topic on follows (topic);
    create index follows_by_person on follows (person_id);
    create index follows_by_place on follows using gist (place_position);

    create table device_tokens (
      token uuid primary key,
      user_id uuid not null references users on delete cascade,
      platform text not null check (platform in ('ios', 'android')),
      updated_at timestamptz(3) not null
    );
    create index device_tokens_by_user on device_tokens (user_id);

    create type notification_kind as enum (
      'follow', 'pulse_answer', 'safety_alert'
    );

    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      kind notification_kind not null,
      title text not null,
      body text not null,
      target_type content_type not null,
      target_id uuid not null,
      -- The event: a new post or a new answer.
      post_id uuid references posts on delete cascade,
      answer_id uuid references answers on delete cascade,
      is_read boolean not null default false,
      created_at timestamptz(3) not null,
      unique (post_id, user_id),
      unique (answer_id, user_id),
      check (num_nonnulls(post_id, answer_id) = 1)
    );
    create index notifications_by_user on notifications (user_id, created_at);
  `.execute(database);
}
