// Queues a background job in the caller's transaction, so that the job and the
// write that caused it commit atomically.

import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Delivery } from '../notifications/delivery';

export interface JobPayloads {
  notify_followers: { postId: string };
  notify_asker: { answerId: string };
  mail_pet_author: { updateId: string };
  deliver_notification: Delivery;
  delete_expired_notifications: Record<string, never>;
  publish_post_started: { postId: string };
}

// A worker takes the lowest value first. Scheduled jobs have the value 0.
const PRIORITY_VALUES = { high: -1, normal: 0, low: 1 };
export type JobPriority = keyof typeof PRIORITY_VALUES;

interface JobOptions {
  priority?: JobPriority;
  runAt?: Date;
  /** The job replaces a pending job that has the same key. */
  jobKey?: string;
  /** Jobs with the same name run one at a time, across all server processes. */
  queueName?: string;
}

const MAX_ATTEMPT_COUNT = 8;

export async function enqueueJob<Name extends keyof JobPayloads>(
  transaction: Database,
  name: Name,
  payload: JobPayloads[Name],
  { priority = 'normal', runAt, jobKey, queueName }: JobOptions = {}
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      max_attempts => ${MAX_ATTEMPT_COUNT},
      priority => ${PRIORITY_VALUES[priority]},
      run_at => ${runAt ?? null},
      job_key => ${jobKey ?? null},
      queue_name => ${queueName ?? null}
    )
  `.execute(transaction);
}
