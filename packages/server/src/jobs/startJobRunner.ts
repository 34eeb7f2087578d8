// Runs background jobs. The queue is in PostgreSQL, so each job runs in exactly
// one server process.

import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import { purgeFrozenAccounts } from '../services/accounts/deletion';
import { deleteExpiredSignInCodes } from '../services/auth/signInCodes';
import type { Dependencies } from '../services/dependencies';
import type { JobPayloads } from '../services/jobQueue';
import {
  notifyAsker,
  notifyFollowers,
} from '../services/notifications/delivery';
import { deleteUnattachedPhotos } from '../services/photos/deletePhotos';
import { expirePosts } from '../services/posts/endPosts';

// A failed run is not retried (max=1): the next run does its work.
const CRONTAB = `
  * * * * * expire_posts ?max=1
  10 * * * * delete_unattached_photos ?max=1
  20 * * * * purge_frozen_accounts ?max=1
  30 * * * * delete_expired_sign_in_codes ?max=1
`;

function createTaskList(dependencies: Dependencies): TaskList {
  return {
    notify_followers: payload =>
      notifyFollowers(
        dependencies,
        (payload as JobPayloads['notify_followers']).postId
      ),
    notify_asker: payload =>
      notifyAsker(
        dependencies,
        (payload as JobPayloads['notify_asker']).answerId
      ),
    expire_posts: () => expirePosts(dependencies),
    delete_unattached_photos: () => deleteUnattachedPhotos(dependencies),
    purge_frozen_accounts: () => purgeFrozenAccounts(dependencies),
    delete_expired_sign_in_codes: () => deleteExpiredSignInCodes(dependencies),
  };
}

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const { logger, pool } = dependencies;
  return run({
    pgPool: pool,
    taskList: createTaskList(dependencies),
    crontab: CRONTAB,
    concurrency: 3,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error') logger.error(message);
      else logger.debug(message);
    }),
  });
}
