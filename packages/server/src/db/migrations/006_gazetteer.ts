// Towns and their searchable names. loadGazetteer fills both tables.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table places (
      id integer primary key,
      name text not null,
      region text,
      country_code text not null,
      qualifiers text not null,
      population integer not null,
      is_town boolean not null,
      lat double precision not null,
      lng double precision not null,
      position geography(point) not null generated always as
        (st_point(lng, lat)::geography) stored
    );
    create index places_by_position on places using gist (position);

    create table place_names (
      search_name text collate "C" not null,
      place_id integer not null,
      weight integer not null
    );
    create index place_names_by_name on place_names (search_name)
      include (place_id, weight);
    -- Serves a short prefix, which matches too many names to sort.
    create index place_names_by_prefix
      on place_names (left(search_name, 1), weight desc)
      include (search_name, place_id);
  `.execute(database);
}
