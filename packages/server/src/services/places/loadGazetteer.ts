// Fills the gazetteer tables.

import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { readGeoNames, type GazetteerEntry } from './readGeoNames';

async function insertBatch(
  transaction: Database,
  batch: GazetteerEntry[]
): Promise<void> {
  await sql`
    insert into places (id, name, region, country_code, qualifiers, population, is_town, lat, lng)
    select id, name, region, country_code, qualifiers, population, is_town, lat, lng
    from json_populate_recordset(null::places, ${JSON.stringify(batch.map(entry => entry.place))})
  `.execute(transaction);
  await sql`
    insert into place_names
    select * from json_populate_recordset(null::place_names, ${JSON.stringify(batch.flatMap(entry => entry.names))})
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
    await sql`analyze places, place_names`.execute(transaction);
  });
}
