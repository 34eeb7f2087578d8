// Region codes, town cores and borders for the gazetteer. Empties its tables,
// so that loadGazetteer fills them again.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    truncate places, place_names;
    alter table places
      add column region_code text not null,
      add column division_codes text[] not null,
      add column core_radius_m real not null;

    create table borders (
      code text not null,
      area geometry(geometry, 4326) not null
    );
    create index borders_by_area on borders using gist (area);
  `.execute(database);
}
