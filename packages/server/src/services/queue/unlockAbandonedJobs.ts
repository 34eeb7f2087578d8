// Requeues the jobs of a process that was killed or lost its database
// connection, which graphile-worker would keep locked for four hours. Every job
// is idempotent, so requeuing one that is still running is safe.

import { sql } from 'kysely';
import type { Dependencies } from '../dependencies';

export async function unlockAbandonedJobs({
  database,
}: Dependencies): Promise<void> {
  // A job with a queue_name locks its queue, also during its last attempt.
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < now() - interval '1 minute'
        and (attempts < max_attempts or queue_name is not null)
    ))
  `.execute(database);
}
