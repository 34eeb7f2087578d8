// Queues publish_post_started for the existing posts that have yet to start.

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      'publish_post_started',
      json_build_object('postId', id),
      run_at => starts_at,
      job_key => 'publish_post_started:' || id
    )
    from posts where starts_at > now() and state <> 'expired'
  `.execute(database);
}
