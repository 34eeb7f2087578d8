// Queues a background job in the caller's transaction, so that the job exists
// exactly when the write that caused it does.

import { sql } from 'kysely';
import type { Database } from '../../db/database';

export interface JobPayloads {
  notify_followers: { postId: string };
  notify_asker: { answerId: string };
}

const MAX_ATTEMPT_COUNT = 8;

export async function enqueueJob<Name extends keyof JobPayloads>(
  transaction: Database,
  name: Name,
  payload: JobPayloads[Name]
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPT_COUNT}
    )
  `.execute(transaction);
}
