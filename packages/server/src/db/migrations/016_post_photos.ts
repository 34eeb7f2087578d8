// Moves the order of a post's photos into its row, with their sizes, so that a
// card needs no lookup in `photos`. A published post's photos never change.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table posts add photos json not null default '[]';
    update posts set photos = photo_lists.photos
    from (
      select post_id, json_agg(
        json_build_object('id', id, 'width', width, 'height', height)
        order by sort_index
      ) as photos
      from photos group by post_id
    ) as photo_lists
    where posts.id = photo_lists.post_id;
    alter table photos drop sort_index;
  `.execute(database);
}
