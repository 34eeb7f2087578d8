// The background tasks and the schedule of the recurring ones.

import type { TaskList } from 'graphile-worker';
import { purgeFrozenAccounts } from '../services/accounts/deletion';
import { deleteExpiredSessions } from '../services/auth/sessions';
import { deleteExpiredSignInCodes } from '../services/auth/signInCodes';
import type { Dependencies } from '../services/dependencies';
import type { JobPayloads } from '../services/queue/jobQueue';
import { deliverNotification } from '../services/notifications/delivery';
import { deleteExpiredNotifications } from '../services/notifications/notifications';
import { notifyAsker } from '../services/notifications/notifyAsker';
import { notifyFollowers } from '../services/notifications/notifyFollowers';
import { deleteUnattachedPhotos } from '../services/photos/deletePhotos';
import { expirePosts } from '../services/posts/endPosts';
import { publishPostStarted } from '../services/posts/postEvents';
import {
  runMaintenanceJob,
  type MaintenanceJob,
} from '../services/queue/runMaintenanceJob';
import { unlockAbandonedJobs } from '../services/queue/unlockAbandonedJobs';
import { mailPetAuthor } from '../services/updates/mailPetAuthor';
import { erasePrivateUpdates } from '../services/updates/updateChanges';

// A failed run is not retried (max=1), because the next run processes the same rows.
export const CRONTAB = `
  * * * * * expire_posts ?max=1
  * * * * * unlock_abandoned_jobs ?max=1
  5 * * * * erase_private_updates ?max=1
  10 * * * * delete_unattached_photos ?max=1
  20 * * * * purge_frozen_accounts ?max=1
  30 * * * * delete_expired_sign_in_codes ?max=1
  35 4 * * * delete_expired_sessions ?max=1
  40 * * * * delete_expired_notifications ?max=1
`;

export function createTaskList(dependencies: Dependencies): TaskList {
  const toMaintenanceTask = (job: MaintenanceJob) => () =>
    runMaintenanceJob(dependencies, job);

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
    mail_pet_author: payload =>
      mailPetAuthor(
        dependencies,
        (payload as JobPayloads['mail_pet_author']).updateId
      ),
    deliver_notification: payload =>
      deliverNotification(
        dependencies,
        payload as JobPayloads['deliver_notification']
      ),
    delete_expired_notifications: toMaintenanceTask(deleteExpiredNotifications),
    publish_post_started: payload =>
      publishPostStarted(
        dependencies,
        (payload as JobPayloads['publish_post_started']).postId
      ),
    expire_posts: toMaintenanceTask(expirePosts),
    unlock_abandoned_jobs: () => unlockAbandonedJobs(dependencies),
    erase_private_updates: toMaintenanceTask(erasePrivateUpdates),
    delete_unattached_photos: toMaintenanceTask(deleteUnattachedPhotos),
    purge_frozen_accounts: toMaintenanceTask(purgeFrozenAccounts),
    delete_expired_sign_in_codes: toMaintenanceTask(deleteExpiredSignInCodes),
    delete_expired_sessions: toMaintenanceTask(deleteExpiredSessions),
  };
}
