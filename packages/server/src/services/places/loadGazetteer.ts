// Fills the gazetteer tables.

import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { readBorders } from './readBorders';
import { readGeoNames, type GazetteerEntry } from './readGeoNames';

const PLACE_COLUMNS = sql`
  id, name, region, region_code, country_code, qualifiers, division_codes,
  population, core_radius_m, is_town, lat, lng
`;
const MIN_CITY_POPULATION = 100_000;

async function insertBatch(
  transaction: Database,
  batch: GazetteerEntry[]
): Promise<void> {
  await sql`
    insert into places (${PLACE_COLUMNS})
    select ${PLACE_COLUMNS}
    from json_populate_recordset(null::places, ${JSON.stringify(batch.map(entry => entry.place))})
  `.execute(transaction);
  await sql`
    insert into place_names
    select * from json_populate_recordset(null::place_names, ${JSON.stringify(batch.flatMap(entry => entry.names))})
  `.execute(transaction);
}

/**
 * GeoNames lists many city districts as towns. Such a district is close to a
 * much larger city and inside its administrative division. Without a core, it
 * does not take the city's positions in reverseGeocode.
 */
async function removeDistrictCores(transaction: Database): Promise<void> {
  await sql`
    update places as district set core_radius_m = 0
    from places as city
    where city.is_town and city.population >= ${MIN_CITY_POPULATION}
      and st_dwithin(district.position, city.position, 2 * city.core_radius_m, false)
      and district.population < city.population / 3
      and district.division_codes[:cardinality(city.division_codes)] = city.division_codes
  `.execute(transaction);
}

async function insertBorders(transaction: Database): Promise<void> {
  await sql`
    insert into borders (code, area)
    select code, st_geomfromgeojson(geometry)
    from json_to_recordset(${JSON.stringify(readBorders())})
      as border (code text, geometry json)
    where geometry is not null
  `.execute(transaction);
}

/** Does nothing when the tables are already filled. */
export async function loadGazetteer(database: Database): Promise<void> {
  await database.transaction().execute(async transaction => {
    await sql`lock table places in exclusive mode`.execute(transaction);
    if (
      await transaction
        .selectFrom('places')
        .select('id')
        .limit(1)
        .executeTakeFirst()
    )
      return;

    for await (const batch of readGeoNames())
      await insertBatch(transaction, batch);
    await insertBorders(transaction);
    await sql`analyze places, place_names, borders`.execute(transaction);
    await removeDistrictCores(transaction);
  });
}
