// Queues the job that publishes post:started at a post's starts_at.

import type { Database } from '../../db/database';
import { enqueueJob } from '../queue/jobQueue';
import type { PostRow } from './postChanges';

/** Replaces the job of an earlier starts_at. */
export async function schedulePostStart(
  transaction: Database,
  post: PostRow
): Promise<void> {
  await enqueueJob(
    transaction,
    'publish_post_started',
    { postId: post.id },
    { runAt: post.starts_at, jobKey: `publish_post_started:${post.id}` }
  );
}
