// The folded words of each post, and the index behind the feed's `q`.

import { createPostSearchText, type PostText } from '@hereabouts/shared';
import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;
    alter table posts add column search_text text;
  `.execute(database);

  // No search reads an expired post.
  const { rows } = await sql<PostText & { id: string }>`
    select id, title, body, details from posts where state <> 'expired'
  `.execute(database);
  await sql`
    update posts set search_text = texts.search_text
    from unnest(
      ${rows.map(row => row.id)}::uuid[], ${rows.map(createPostSearchText)}::text[]
    ) as texts (id, search_text)
    where posts.id = texts.id
  `.execute(database);

  // A nearest-first scan tests the trigrams without reading the rows. Only a
  // query with `like` implies `is not null`, so no other query uses this index.
  await sql`
    create index posts_live_by_position_and_text on posts
      using gist (state, display_position, search_text gist_trgm_ops (siglen = 256))
      where state in ('verified', 'unverified', 'disputed')
        and search_text is not null
  `.execute(database);
}
