// Posts, their votes and their photos.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type post_category as enum (
      'food_truck', 'traffic', 'safety', 'lost_pet', 'garage_sale', 'popup',
      'deal', 'event', 'other'
    );
    create type post_state as enum (
      'verified', 'unverified', 'disputed', 'expired', 'hidden'
    );
    create type hidden_by as enum ('reports', 'moderator');

    create table posts (
      id uuid primary key,
      author_id uuid not null references users on delete cascade,
      category post_category not null,
      title text not null check (char_length(title) between 3 and 80),
      body text not null default '' check (char_length(body) <= 500),
      details jsonb not null default '{}',
      lat double precision not null check (lat between -90 and 90),
      lng double precision not null check (lng between -180 and 180),
      display_lat double precision not null,
      display_lng double precision not null,
      display_position geography(point) not null generated always as
        (st_point(display_lng, display_lat)::geography) stored,
      h3_cell text collate "C" not null,
      is_sensitive boolean not null,
      starts_at timestamptz(3) not null,
      ends_at timestamptz(3) not null,
      state post_state not null default 'unverified',
      hidden_by hidden_by,
      close_reason text,
      confirm_count integer not null default 0 check (confirm_count >= 0),
      dispute_count integer not null default 0 check (dispute_count >= 0),
      trust_score double precision not null default 0,
      last_confirmed_at timestamptz(3),
      revision integer not null default 0,
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null,
      check (is_sensitive or category not in ('safety', 'lost_pet')),
      check (ends_at > starts_at and ends_at - starts_at <= interval '168 hours'),
      check ((state = 'hidden') = (hidden_by is not null))
    );
    create index posts_by_author on posts (author_id, created_at);
    create index posts_by_cell on posts (h3_cell, created_at);
    -- Covers the counts of City pulse.
    create index posts_by_creation on posts (created_at, display_lat)
      include (h3_cell, author_id) where hidden_by is null;
    create index posts_hidden on posts (created_at) where hidden_by is not null;

    -- The feed's indexes hold no expired or hidden post. btree_gist lets a
    -- nearest-first scan test state and category without reading the rows.
    create extension if not exists btree_gist;
    create index posts_live_by_position on posts
      using gist (state, display_position, category)
      where state in ('verified', 'unverified', 'disputed');
    -- The expression must equal that of measureChordToPost.
    create index posts_live_by_unit_vector on posts
      using gist (
        st_makepoint(
          cosd(display_lat) * cosd(display_lng),
          cosd(display_lat) * sind(display_lng),
          sind(display_lat)
        ) gist_geometry_ops_nd,
        category
      )
      where state in ('verified', 'unverified', 'disputed');
    create index posts_live_by_author on posts (author_id)
      where state in ('verified', 'unverified', 'disputed');
    -- Only a vacuum removes an expired post from these indexes. By default it
    -- would wait for dead rows to reach a fifth of the whole history.
    alter table posts set (
      autovacuum_vacuum_scale_factor = 0,
      autovacuum_vacuum_threshold = 5000,
      vacuum_index_cleanup = on
    );

    create type vote_kind as enum ('confirm', 'dispute');

    create table votes (
      post_id uuid references posts on delete cascade,
      user_id uuid references users on delete cascade,
      kind vote_kind not null,
      distance_m integer not null
        check (distance_m between 0 and 2000 and distance_m % 100 = 0),
      created_at timestamptz(3) not null,
      primary key (post_id, user_id)
    );
    -- Holds a viewer's votes on all cards of a feed page in one index page.
    create index votes_by_user on votes (user_id, post_id) include (kind);

    create type photo_check_status as enum ('pending', 'passed', 'rejected');

    -- Neither reference cascades: a row must outlive its files.
    create table photos (
      id uuid primary key,
      owner_id uuid not null references users,
      post_id uuid references posts on delete set null,
      sort_index integer not null default 0,
      storage_key text not null default gen_random_uuid(),
      width integer not null default 0,
      height integer not null default 0,
      check_status photo_check_status not null default 'pending',
      reject_reason text,
      is_face_checked boolean not null default false,
      is_flagged boolean not null default false,
      created_at timestamptz(3) not null,
      check (post_id is null or check_status = 'passed'),
      check ((check_status = 'rejected') = (reject_reason is not null))
    );
    create index photos_by_post on photos (post_id);
    create index photos_by_owner on photos (owner_id);
  `.execute(database);
}
